import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '../../../../components/atoms/Badge';
import { Row } from '../../../../components/atoms/Row';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectStreak } from '../../../../store/progress/selectors';
import { MAX_COMPACT_FONT_SCALE, useTheme } from '../../../../theme';
import { ExamSwitcher } from './ExamSwitcher';

export function HomeTitle(): ReactElement {
  const { t } = useTranslation('home');
  const { spacing } = useTheme();
  const streakDayCount = useAppSelector(selectStreak);
  const hasLargeText = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  return (
    <Row justify="space-between" shouldWrap={hasLargeText} style={{ marginLeft: spacing.xs }}>
      <ExamSwitcher />
      {streakDayCount > 0 && (
        <Badge tone="warning" icon={Flame} label={t('streak', { count: streakDayCount })} />
      )}
    </Row>
  );
}
