import { SignInScreen } from '../../screens/Auth/SignIn/SignInScreen';
import { SignInCodeScreen } from '../../screens/Auth/SignInCode/SignInCodeScreen';
import { WelcomeScreen } from '../../screens/Auth/Welcome/WelcomeScreen';
import { RootStack } from '../RootStack';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
};

export const authRoutes = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);
