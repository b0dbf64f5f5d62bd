import { lazy } from 'react';

import { RootStack } from '../RootStack';

const ReportCardScreen = lazy(() =>
  import('../../screens/Reports/ReportCard/ReportCardScreen').then(m => ({
    default: m.ReportCardScreen,
  })),
);

export type ReportCardTab = 'mastery' | 'trends' | 'history' | 'mocks';

export type ReportParamList = {
  ReportCard: { tab: ReportCardTab } | undefined;
};

export const reportRoutes = <RootStack.Screen name="ReportCard" component={ReportCardScreen} />;
