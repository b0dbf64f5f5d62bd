import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Callout } from '../../../../components/molecules/Callout';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import type { ImportResult } from '../../../../services/api/editorApi';
import { ImportCounts } from './ImportCounts';

export function ImportPreview({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'transfer' });
  const { createdCount, updatedCount, updatedPublishedCount, ignoredColumns, changes } = result;
  const unlistedCount = createdCount + updatedCount - changes.length;
  return (
    <>
      <ImportCounts result={result} />
      {updatedPublishedCount > 0 && (
        <Callout
          tone="warning"
          title={t('publishedTitle', { count: updatedPublishedCount })}
          message={t('publishedMessage')}
        />
      )}
      {updatedPublishedCount === 0 && (
        <Callout
          tone="success"
          message={t(changes.length > 0 ? 'noPublishedChange' : 'noChange')}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Callout title={t('ignoredColumns')} message={ignoredColumns.join(', ')} />
      )}
      {changes.length > 0 && (
        <ListGroup
          title={t('changes')}
          footnote={unlistedCount > 0 ? t('moreChanges', { count: unlistedCount }) : undefined}
        >
          {changes.map(({ externalId, stem, status, isNew }, index) => (
            <ListRow
              key={index}
              title={convertMarkdownToText(stem)}
              subtitle={t(`changeEffect.${status}`, { externalId })}
              maxLineCount={2}
              trailing={
                <Badge
                  label={t(isNew ? 'createdCount' : 'updatedCount')}
                  tone={isNew ? 'info' : 'warning'}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
