import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../../components/atoms/Chip';
import { Row } from '../../../../components/atoms/Row';
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { useAppSelector } from '../../../../hooks/useStore';
import type { NewEnrollment } from '../../../../services/api/enrollmentsApi';
import type { Exam } from '../../../../services/api/types';
import { selectLocalDate } from '../../../../store/clock/selectors';
import { createStyles } from '../../../../theme';
import { ExamDateSheet } from '../../../common/ExamDateSheet';
import { formatExamDate } from '../../formatExamDate';

interface SelectionOptionsProps {
  exam: Exam;
  /** The exams of the family that can be added, including `exam`. */
  levels: Exam[];
  selection: NewEnrollment;
  onChange: (selection: NewEnrollment) => void;
}

/** The level and target date of a selected exam. */
export function SelectionOptions({
  exam,
  levels,
  selection,
  onChange,
}: SelectionOptionsProps): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'picker' });
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const localDate = useAppSelector(selectLocalDate);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  return (
    <View style={[styles.options, !hasLargeText && styles.indented]}>
      {exam.family && levels.length > 1 && (
        <ChipGroup
          label={t('level', { exam: exam.family.name })}
          options={levels.map(({ id, family, shortName }) => ({
            value: id,
            label: family?.levelName ?? shortName,
          }))}
          value={exam.id}
          onChange={examId => onChange({ ...selection, examId })}
        />
      )}
      <Row>
        <Chip
          icon={Calendar}
          label={formatExamDate(selection.targetDate, localDate)}
          onPress={() => setIsDateSheetOpen(true)}
        />
      </Row>
      <ExamDateSheet
        isOpen={isDateSheetOpen}
        onClose={() => setIsDateSheetOpen(false)}
        exam={exam}
        value={selection.targetDate}
        onChange={targetDate => onChange({ ...selection, targetDate })}
      />
    </View>
  );
}

/** Aligns the options with the exam's name, past its icon tile. */
const LABEL_INSET_DP = 64;

const useStyles = createStyles(({ spacing }) => ({
  options: {
    marginTop: -spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  indented: { paddingLeft: LABEL_INSET_DP },
}));
