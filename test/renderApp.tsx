import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';

import { App } from '../App';
import { AppProviders } from '../src/navigation/AppProviders';
import { SignedInNavigator } from '../src/navigation/SignedInNavigator';
import type { RootStackParamList } from '../src/navigation/types';
import type { TestApp } from './launchTestApp';

type RenderedApp = Pick<TestApp, 'services' | 'store'>;

/** Renders the whole app from its first screen. */
export async function renderApp({ services, store }: RenderedApp) {
  await renderAsync(<App services={services} store={store} />);
}

/** Renders a signed-in route above Home, and returns the navigator for `getCurrentRoute()`. */
export async function renderRoute<Name extends keyof RootStackParamList>(
  { services, store }: RenderedApp,
  name: Name,
  params?: RootStackParamList[Name],
) {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const routes = name === 'Main' ? [{ name }] : [{ name: 'Main' }, { name, params }];
  await renderAsync(
    <AppProviders services={services} store={store}>
      <NavigationContainer ref={navigationRef} initialState={{ routes }}>
        <SignedInNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
  return navigationRef;
}
