import type { ReactElement } from 'react';

import { type AppProps, AppProviders } from './src/navigation/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App({ services, store }: AppProps): ReactElement {
  return (
    <AppProviders services={services} store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
