import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Band } from '../../../engine/src/index.ts';
import { getBandTone } from '../../theme';
import { Badge } from '../atoms/Badge';

export function BandBadge({ band }: { band: Band | null }): ReactElement {
  const { t } = useTranslation('common');
  const label = band === null ? t('notEnoughData') : t(`band.${band}`);
  return <Badge label={label} tone={getBandTone(band)} />;
}
