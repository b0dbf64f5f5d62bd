import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Row } from '../../../../components/atoms/Row';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectStreak } from '../../../../store/progress/selectors';
import { useTheme } from '../../../../theme';
import { useHomeLayout } from '../hooks/useHomeLayout';
import { ExamSwitcher } from './ExamSwitcher';

export function HomeTitle(): ReactElement {
  const { t } = useTranslation('home');
  const { spacing } = useTheme();
  const streakDayCount = useAppSelector(selectStreak);
  const { isNarrow } = useHomeLayout();
  return (
    <Row justify="space-between" style={{ marginLeft: spacing.xs }}>
      <ExamSwitcher />
      {streakDayCount > 0 && (
        <Badge
          tone="warning"
          icon={Flame}
          label={t(isNarrow ? 'shortStreak' : 'streak', { count: streakDayCount })}
        />
      )}
    </Row>
  );
}
