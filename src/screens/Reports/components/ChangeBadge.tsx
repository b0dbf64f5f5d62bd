import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/atoms/Badge';
import { convertToPercent } from '../../../utils/convertToPercent';

interface ChangeBadgeProps {
  score: number;
  previousScore: number;
  /** Ends the label, such as "since last mock". */
  period: string;
}

/** The difference between two scores as they are displayed, in percentage points. */
export function ChangeBadge({ score, previousScore, period }: ChangeBadgeProps): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'change' });
  const change = convertToPercent(score) - convertToPercent(previousScore);
  const values = { points: Math.abs(change), period };
  if (change > 0) {
    return <Badge tone="success" icon={TrendingUp} label={t('up', values)} />;
  }
  if (change < 0) {
    return <Badge tone="danger" icon={TrendingDown} label={t('down', values)} />;
  }
  return <Badge label={t('none', values)} />;
}
