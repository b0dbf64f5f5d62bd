import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppLaunch } from '../hooks/useAppLaunch';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { useAppSelector } from '../hooks/useStore';
import { RestoreScreen } from '../screens/Launch/RestoreScreen';
import { StorageErrorScreen } from '../screens/Launch/StorageErrorScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator(): ReactElement | null {
  const status = useAppSelector(state => state.auth.status);
  const isRestored = useAppSelector(state => state.account.isRestored);
  const navigationTheme = useNavigationTheme();
  useAppLaunch();
  useDeviceEvents();

  if (status === 'loading') {
    return null;
  }
  if (status === 'storageError') {
    return <StorageErrorScreen />;
  }
  if (status === 'signedIn' && !isRestored) {
    return <RestoreScreen />;
  }

  // The key discards the navigation state, and with it the previous user's route parameters.
  return (
    <NavigationContainer key={status} theme={navigationTheme}>
      {status === 'signedIn' ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
