import { AboutScreen } from '../../screens/Settings/About/AboutScreen';
import { DeleteAccountScreen } from '../../screens/Settings/DeleteAccount/DeleteAccountScreen';
import { PasskeysScreen } from '../../screens/Settings/Passkeys/PasskeysScreen';
import { PrivacyScreen } from '../../screens/Settings/Privacy/PrivacyScreen';
import { ProfileScreen } from '../../screens/Settings/Profile/ProfileScreen';
import { RemindersScreen } from '../../screens/Settings/Reminders/RemindersScreen';
import { SettingsScreen } from '../../screens/Settings/Settings/SettingsScreen';
import { SubscriptionScreen } from '../../screens/Settings/Subscription/SubscriptionScreen';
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
