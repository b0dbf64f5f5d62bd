import { lazy } from 'react';

import { RootStack } from '../RootStack';

const DiagnosticIntroScreen = lazy(() =>
  import('../../screens/Tests/DiagnosticIntro/DiagnosticIntroScreen').then(m => ({
    default: m.DiagnosticIntroScreen,
  })),
);
const MockListScreen = lazy(() =>
  import('../../screens/Tests/MockList/MockListScreen').then(m => ({ default: m.MockListScreen })),
);
const MockRulesScreen = lazy(() =>
  import('../../screens/Tests/MockRules/MockRulesScreen').then(m => ({
    default: m.MockRulesScreen,
  })),
);
const TestRunnerScreen = lazy(() =>
  import('../../screens/Tests/TestRunner/TestRunnerScreen').then(m => ({
    default: m.TestRunnerScreen,
  })),
);
const TestReportScreen = lazy(() =>
  import('../../screens/Reports/TestReport/TestReportScreen').then(m => ({
    default: m.TestReportScreen,
  })),
);

export type TestParamList = {
  DiagnosticIntro: undefined;
  DiagnosticRunner: { sessionId: string };
  DiagnosticResult: { sessionId: string };
  MockList: undefined;
  MockRules: { sectionCode?: string };
  MockRunner: { sessionId: string };
  ScoreReport: { sessionId: string };
};

export const testRoutes = (
  <>
    <RootStack.Screen name="DiagnosticIntro" component={DiagnosticIntroScreen} />
    <RootStack.Screen name="DiagnosticRunner" component={TestRunnerScreen} />
    <RootStack.Screen name="DiagnosticResult" component={TestReportScreen} />
    <RootStack.Screen name="MockList" component={MockListScreen} />
    <RootStack.Screen name="MockRules" component={MockRulesScreen} />
    <RootStack.Screen name="MockRunner" component={TestRunnerScreen} />
    <RootStack.Screen name="ScoreReport" component={TestReportScreen} />
  </>
);
