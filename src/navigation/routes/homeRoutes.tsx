import { MainScreen } from '../MainScreen';
import { RootStack } from '../RootStack';

export type HomeParamList = {
  Main: undefined;
};

export const homeRoutes = <RootStack.Screen name="Main" component={MainScreen} />;
