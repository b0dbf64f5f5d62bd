import { lazy } from 'react';

import { RootStack } from '../RootStack';

export type LegalDocumentName = 'terms' | 'privacy' | 'disclaimer';

export type LegalParamList = {
  Legal: { document: LegalDocumentName };
};

const LegalScreen = lazy(() =>
  import('../../screens/Legal/LegalScreen').then(m => ({ default: m.LegalScreen })),
);

export const legalRoutes = <RootStack.Screen name="Legal" component={LegalScreen} />;
