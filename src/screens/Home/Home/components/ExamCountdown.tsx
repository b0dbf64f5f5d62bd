import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyPlan } from '../../../../../engine/src/index.ts';
import { Icon } from '../../../../components/atoms/Icon';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Text } from '../../../../components/atoms/Text';
import { createStyles } from '../../../../theme';

interface ExamCountdownProps {
  plan: DailyPlan;
  isSaving: boolean;
  onPress: () => void;
}

export function ExamCountdown({ plan, isSaving, onPress }: ExamCountdownProps): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'plan' });
  const styles = useStyles();

  function getLabel(): string {
    if (isSaving) {
      return t('savingDate');
    }
    if (plan.hasTargetDatePassed) {
      return t('datePassed');
    }
    return plan.daysToExam === null ? t('noDate') : t('countdown', { count: plan.daysToExam });
  }

  return (
    <Pressable
      label={getLabel()}
      accessibilityHint={t('changeDateHint')}
      isDisabled={isSaving}
      onPress={onPress}
      style={styles.target}
    >
      <Text variant="caption" tone="onNavyMuted" style={styles.label}>
        {getLabel()}
      </Text>
      <Icon icon={Pencil} size={13} tone="onNavyAccent" />
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The padding makes a full touch target, and the margin keeps it out of the layout.
  target: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.lg,
    marginVertical: -spacing.lg,
  },
  label: { flexShrink: 1 },
}));
