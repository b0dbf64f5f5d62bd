import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../engine/src/index.ts';
import { DatePickerSheet } from '../../components/organisms/DatePickerSheet';
import type { SheetVisibilityProps } from '../../components/organisms/Sheet';
import { useAppSelector } from '../../hooks/useStore';
import type { Exam } from '../../services/api/types';
import { selectLocalDate } from '../../store/clock/selectors';

interface ExamDateSheetProps extends SheetVisibilityProps {
  exam: Exam;
  value: LocalDate | null;
  onChange: (targetDate: LocalDate | null) => void;
}

export function ExamDateSheet({ exam, ...sheetProps }: ExamDateSheetProps): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'date' });
  const localDate = useAppSelector(selectLocalDate);
  return (
    <DatePickerSheet
      {...sheetProps}
      title={t('title')}
      subtitle={t('subtitle', { exam: exam.shortName })}
      minDate={localDate}
    />
  );
}
