import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AuthParamList } from './routes/authRoutes';
import type { EditorParamList } from './routes/editorRoutes';
import type { ExamParamList } from './routes/examRoutes';
import type { HomeParamList } from './routes/homeRoutes';
import type { LegalParamList } from './routes/legalRoutes';
import type { LibraryParamList } from './routes/libraryRoutes';
import type { PaywallParamList } from './routes/paywallRoutes';
import type { PracticeParamList } from './routes/practiceRoutes';
import type { ReportParamList } from './routes/reportRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { TestParamList } from './routes/testRoutes';
import type { TutorParamList } from './routes/tutorRoutes';

export type RootStackParamList = AuthParamList &
  EditorParamList &
  ExamParamList &
  HomeParamList &
  LegalParamList &
  LibraryParamList &
  PaywallParamList &
  PracticeParamList &
  ReportParamList &
  SettingsParamList &
  TestParamList &
  TutorParamList;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RouteProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
