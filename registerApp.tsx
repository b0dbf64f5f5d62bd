import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import type { Services } from './src/services/types';
import { createStore } from './src/store/createStore';

export function registerApp(services: Services): void {
  const store = createStore(services);
  function Root(): ReactElement {
    return <App services={services} store={store} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
