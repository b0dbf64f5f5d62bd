import { ReportCardScreen } from '../../screens/Reports/ReportCard/ReportCardScreen';
import { RootStack } from '../RootStack';

export type ReportCardTab = 'mastery' | 'trends' | 'history' | 'mocks';

export type ReportParamList = {
  ReportCard: { tab: ReportCardTab } | undefined;
};

export const reportRoutes = <RootStack.Screen name="ReportCard" component={ReportCardScreen} />;
