export type LegalParamList = {
  Legal: { document: 'terms' | 'privacy' | 'disclaimer' };
};

export const legalRoutes = <></>;
