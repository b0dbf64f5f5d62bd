import { LegalScreen } from '../../screens/Legal/LegalScreen';
import { RootStack } from '../RootStack';

export type LegalDocumentName = 'terms' | 'privacy' | 'disclaimer';

export type LegalParamList = {
  Legal: { document: LegalDocumentName };
};

export const legalRoutes = <RootStack.Screen name="Legal" component={LegalScreen} />;
