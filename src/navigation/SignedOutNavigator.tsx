import type { ReactElement } from 'react';

import { authRoutes } from './routes/authRoutes';
import { legalRoutes } from './routes/legalRoutes';
import { StackNavigator } from './StackNavigator';

export function SignedOutNavigator(): ReactElement {
  return (
    <StackNavigator>
      {authRoutes}
      {legalRoutes}
    </StackNavigator>
  );
}
