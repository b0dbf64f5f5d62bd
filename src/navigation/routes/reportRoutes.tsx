export type ReportParamList = {
  ReportCard: undefined;
};

export const reportRoutes = <></>;
