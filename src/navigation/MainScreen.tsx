import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { ExamPickerScreen } from '../screens/Exams/ExamPicker/ExamPickerScreen';
import { useIsSavingFirstExams } from '../screens/Exams/ExamPicker/hooks/useSaveExams';
import { selectHasEnrollment } from '../store/exams/selectors';
import { HomeDrawer } from './drawer/HomeDrawer';

export function MainScreen(): ReactElement {
  const hasEnrollment = useAppSelector(selectHasEnrollment);
  const isSavingFirstExams = useIsSavingFirstExams();
  return hasEnrollment && !isSavingFirstExams ? <HomeDrawer /> : <ExamPickerScreen isFirstRun />;
}
