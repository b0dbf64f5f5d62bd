import { ReviewQueueScreen } from '../../screens/Review/ReviewQueue/ReviewQueueScreen';
import { MainScreen } from '../MainScreen';
import { RootStack } from '../RootStack';

export type HomeParamList = {
  Main: undefined;
  ReviewQueue: undefined;
};

export const homeRoutes = (
  <>
    <RootStack.Screen name="Main" component={MainScreen} />
    <RootStack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
  </>
);
