import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { StatRow } from '../../../../components/molecules/StatRow';
import type { ImportResult } from '../../../../services/api/editorApi';

const COUNT_FIELDS = ['createdCount', 'updatedCount', 'unchangedCount'] as const;

export function ImportCounts({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Card>
      <StatRow
        stats={COUNT_FIELDS.map(field => ({
          label: t(`transfer.${field}`),
          value: t('number', { value: result[field] }),
        }))}
      />
    </Card>
  );
}
