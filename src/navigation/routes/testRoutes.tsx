export type TestParamList = {
  DiagnosticIntro: undefined;
  DiagnosticRunner: { sessionId: string };
  DiagnosticResult: { sessionId: string };
  MockList: undefined;
  MockRules: { sectionCode?: string };
  MockRunner: { sessionId: string };
  ScoreReport: { sessionId: string };
};

export const testRoutes = <></>;
