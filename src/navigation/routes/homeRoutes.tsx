export type HomeParamList = {
  Main: undefined;
  ReviewQueue: undefined;
};

export const homeRoutes = <></>;
