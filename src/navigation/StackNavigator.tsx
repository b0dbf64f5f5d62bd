import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, Suspense } from 'react';

import { ScreenFocusContext } from '../components/templates/ScreenFocusContext';
import { NavigationTapGuard } from './NavigationTapGuard';
import { RootStack } from './RootStack';

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

function ScreenFocusProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <Suspense>{children}</Suspense>
      <NavigationTapGuard />
    </ScreenFocusContext>
  );
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

/** The first route among `children` is the initial one. */
export function StackNavigator({ children }: PropsWithChildren): ReactElement {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {children}
    </RootStack.Navigator>
  );
}
