import type { ReactElement } from 'react';

import { AppProviders, type AppProps } from './src/navigation/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App({ services, store }: AppProps): ReactElement {
  return (
    <AppProviders services={services} store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
