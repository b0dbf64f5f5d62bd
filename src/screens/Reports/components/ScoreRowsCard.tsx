import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { formatPercent } from '../../../i18n/formatters';

interface ScoreRowsCardProps {
  title: string;
  /** The minimum that the rows mark. */
  minimum: number | null;
  children: ReactNode;
}

export function ScoreRowsCard({ title, minimum, children }: ScoreRowsCardProps): ReactElement {
  const { t } = useTranslation('reports');
  const legend = minimum !== null && (
    <Text variant="caption">{t('minimumNote', { minimum: formatPercent(minimum) })}</Text>
  );
  return (
    <Card>
      <SectionHeader variant="overline" title={title} trailing={legend} />
      {children}
    </Card>
  );
}
