import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewQueueEntry } from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatPercent } from '../../../../i18n/formatters';
import { selectDomainsById } from '../../../../store/exams/selectors';

const MAX_LISTED_CARD_COUNT = 10;

/** Shows only the prompt: an item's topic can name its answer. */
function DueRow({ entry }: { entry: ReviewQueueEntry }): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'list' });
  const { id, domainId, retrievability, source } = entry;
  const domainsById = useAppSelector(selectDomainsById);
  const prompt = useAppSelector(({ flashcards, itemCache }) =>
    source === 'item' ? itemCache.itemsById[id]?.stem : flashcards[id]?.front,
  );
  const labels = [
    source === 'flashcard' && t('flashcard'),
    domainId !== null && domainsById[domainId]?.shortName,
  ];

  return (
    <ListRow
      title={prompt === undefined ? t('question') : convertMarkdownToText(prompt)}
      subtitle={labels.filter(Boolean).join(' · ')}
      maxLineCount={2}
      trailing={
        retrievability === null ? (
          <Badge tone="info" label={t('new')} />
        ) : (
          <Badge tone="warning" label={t('recall', { recall: formatPercent(retrievability) })} />
        )
      }
    />
  );
}

export function DueList({ queue }: { queue: ReviewQueueEntry[] }): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'list' });
  const unlistedCount = queue.length - MAX_LISTED_CARD_COUNT;
  return (
    <ListGroup
      title={t('title')}
      footnote={unlistedCount > 0 ? t('more', { count: unlistedCount }) : undefined}
    >
      {queue.slice(0, MAX_LISTED_CARD_COUNT).map(entry => (
        <DueRow key={entry.id} entry={entry} />
      ))}
    </ListGroup>
  );
}
