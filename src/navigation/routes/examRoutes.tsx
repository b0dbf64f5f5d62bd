import { ExamDetailScreen } from '../../screens/Exams/ExamDetail/ExamDetailScreen';
import { ExamPickerScreen } from '../../screens/Exams/ExamPicker/ExamPickerScreen';
import { MyExamsScreen } from '../../screens/Exams/MyExams/MyExamsScreen';
import { DiagnosticIntroScreen } from '../../screens/Tests/DiagnosticIntro/DiagnosticIntroScreen';
import { RootStack } from '../RootStack';

export type ExamParamList = {
  /** Registered before the first enrollment exists, because saving that enrollment opens it. */
  DiagnosticIntro: undefined;
  ExamPicker: undefined;
  ExamDetail: { examId: string };
  MyExams: undefined;
};

export const examRoutes = (
  <>
    <RootStack.Screen name="DiagnosticIntro" component={DiagnosticIntroScreen} />
    <RootStack.Screen name="ExamPicker" component={ExamPickerScreen} />
    <RootStack.Screen name="ExamDetail" component={ExamDetailScreen} />
    <RootStack.Screen name="MyExams" component={MyExamsScreen} />
  </>
);
