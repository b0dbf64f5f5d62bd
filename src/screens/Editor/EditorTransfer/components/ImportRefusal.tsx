import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../../../components/molecules/Callout';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { ErrorState } from '../../../../components/organisms/ErrorState';
import { getErrorMessage } from '../../../../i18n/getErrorMessage';
import { ApiError, getErrorCode } from '../../../../services/api/apiError';

interface ImportRefusalProps {
  error: Error;
  maxMegabytes: number;
}

export function ImportRefusal({ error, maxMegabytes }: ImportRefusalProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'transfer' });
  const code = getErrorCode(error);
  const issues = error instanceof ApiError ? error.issues : [];

  function describeCause(): string {
    if (code === 'payload_too_large') {
      return t('tooLarge', { maxMegabytes });
    }
    return code === 'invalid_file' ? error.message : getErrorMessage(error);
  }

  if (issues.length === 0) {
    return <ErrorState title={t('refusedTitle')} message={describeCause()} isCompact />;
  }
  return (
    <>
      <Callout tone="danger" title={describeCause()} message={t('fixRows')} />
      <ListGroup>
        {issues.map(({ path, message }) => {
          const [rowNumber, ...headingParts] = path.split('.');
          const column = headingParts.join('.');
          return <ListRow key={path} title={t('cell', { rowNumber, column })} subtitle={message} />;
        })}
      </ListGroup>
    </>
  );
}
