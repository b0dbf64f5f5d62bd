import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import type { PracticeRun } from '../../../../store/practice/types';
import { createStyles, MAX_COMPACT_FONT_SCALE, useTheme } from '../../../../theme';
import { GRADE_TONES } from '../../gradeTones';
import { UndoGradeButton } from './UndoGradeButton';

export function GradeCounts({ run }: { run: PracticeRun }): ReactElement {
  const { t } = useTranslation('practice');
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Card>
      <SectionHeader variant="overline" title={t('summary.flashcards')} />
      <Row>
        {GRADE_TONES.map(({ grade, tone }) => {
          const gradeName = t(`grade.${grade}`);
          const cardCount = run.grades.filter(givenGrade => givenGrade === grade).length;
          return (
            <View
              key={grade}
              accessible
              aria-label={`${gradeName}: ${cardCount}`}
              style={[styles.tile, { backgroundColor: tones[tone].background }]}
            >
              <Text variant="title" tone={tone}>
                {cardCount}
              </Text>
              <Text variant="caption" tone={tone} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {gradeName}
              </Text>
            </View>
          );
        })}
      </Row>
      <UndoGradeButton sessionId={run.sessionId} />
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.tile },
}));
