export const RUNNER_ROUTE_NAMES = { diagnostic: 'DiagnosticRunner', mock: 'MockRunner' } as const;
export const REPORT_ROUTE_NAMES = { diagnostic: 'DiagnosticResult', mock: 'ScoreReport' } as const;
