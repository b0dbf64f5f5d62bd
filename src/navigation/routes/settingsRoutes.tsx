import { lazy } from 'react';

import { RootStack } from '../RootStack';

export type SettingsParamList = {
  Settings: undefined;
  About: undefined;
  DeleteAccount: undefined;
  Passkeys: undefined;
  Privacy: undefined;
  Profile: undefined;
  Reminders: undefined;
  Subscription: undefined;
};

const SettingsScreen = lazy(() =>
  import('../../screens/Settings/Settings/SettingsScreen').then(m => ({
    default: m.SettingsScreen,
  })),
);
const AboutScreen = lazy(() =>
  import('../../screens/Settings/About/AboutScreen').then(m => ({ default: m.AboutScreen })),
);
const DeleteAccountScreen = lazy(() =>
  import('../../screens/Settings/DeleteAccount/DeleteAccountScreen').then(m => ({
    default: m.DeleteAccountScreen,
  })),
);
const PasskeysScreen = lazy(() =>
  import('../../screens/Settings/Passkeys/PasskeysScreen').then(m => ({
    default: m.PasskeysScreen,
  })),
);
const PrivacyScreen = lazy(() =>
  import('../../screens/Settings/Privacy/PrivacyScreen').then(m => ({ default: m.PrivacyScreen })),
);
const ProfileScreen = lazy(() =>
  import('../../screens/Settings/Profile/ProfileScreen').then(m => ({ default: m.ProfileScreen })),
);
const RemindersScreen = lazy(() =>
  import('../../screens/Settings/Reminders/RemindersScreen').then(m => ({
    default: m.RemindersScreen,
  })),
);
const SubscriptionScreen = lazy(() =>
  import('../../screens/Settings/Subscription/SubscriptionScreen').then(m => ({
    default: m.SubscriptionScreen,
  })),
);

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
    <RootStack.Screen name="Subscription" component={SubscriptionScreen} />
  </>
);
