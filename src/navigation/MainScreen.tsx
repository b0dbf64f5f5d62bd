import type { ReactElement } from 'react';

import { useIsSavingFirstExams } from '../hooks/useSaveExams';
import { useAppSelector } from '../hooks/useStore';
import { ExamPickerScreen } from '../screens/Exams/ExamPicker/ExamPickerScreen';
import { selectHasEnrollment } from '../store/exams/selectors';
import { HomeDrawer } from './drawer/HomeDrawer';

export function MainScreen(): ReactElement {
  const hasEnrollment = useAppSelector(selectHasEnrollment);
  const isSavingFirstExams = useIsSavingFirstExams();
  return hasEnrollment && !isSavingFirstExams ? <HomeDrawer /> : <ExamPickerScreen isFirstRun />;
}
