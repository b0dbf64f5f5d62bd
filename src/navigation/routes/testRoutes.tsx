import { lazy } from 'react';

import { RootStack } from '../RootStack';

const DiagnosticIntroScreen = lazy(() =>
  import('../../screens/Tests/DiagnosticIntro/DiagnosticIntroScreen').then(m => ({
    default: m.DiagnosticIntroScreen,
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
  </>
);
