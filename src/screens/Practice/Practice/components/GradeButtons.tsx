import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Grade, previewGradeIntervals } from '../../../../../engine/src/index.ts';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Text } from '../../../../components/atoms/Text';
import { useHaptics } from '../../../../hooks/useHaptics';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { formatInterval } from '../../../../i18n/formatters';
import { selectLocalDate, selectNow } from '../../../../store/clock/selectors';
import { selectActiveEnrolledExam } from '../../../../store/exams/selectors';
import { gradeFlashcard } from '../../../../store/practice/gradeThunks';
import { createStyles, useTheme } from '../../../../theme';
import { GRADE_TONES } from '../../gradeTones';

export function GradeButtons({ cardId }: { cardId: string }): ReactElement[] {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();
  const triggerHaptic = useHaptics();
  const { tones } = useTheme();
  const styles = useStyles();
  const { progress } = useAppSelector(selectActiveEnrolledExam);
  const now = useAppSelector(selectNow);
  const localDate = useAppSelector(selectLocalDate);
  const intervalDaysByGrade = previewGradeIntervals({ progress, cardId, now, localDate });

  function submitGrade(grade: Grade): void {
    triggerHaptic('selection');
    dispatch(gradeFlashcard(grade));
  }

  return GRADE_TONES.map(({ grade, tone }) => {
    const gradeName = t(`grade.${grade}`);
    const interval = formatInterval(intervalDaysByGrade[grade]);
    return (
      <Pressable
        key={grade}
        label={t('flashcard.gradeLabel', { grade: gradeName, interval })}
        onPress={() => submitGrade(grade)}
        style={[styles.button, { backgroundColor: tones[tone].background }]}
      >
        <Text variant="button" tone={tone}>
          {gradeName}
        </Text>
        <Text variant="footnote" tone={tone} align="center">
          {interval}
        </Text>
      </Pressable>
    );
  });
}

const useStyles = createStyles(({ radii, spacing }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
}));
