import type { Answer } from '../../../engine/src/index.ts';
import { PracticeScreen } from '../../screens/Practice/Practice/PracticeScreen';
import { PracticeUnavailableScreen } from '../../screens/Practice/PracticeUnavailable/PracticeUnavailableScreen';
import { QuestionDetailScreen } from '../../screens/Practice/QuestionDetail/QuestionDetailScreen';
import { SessionMistakesScreen } from '../../screens/Practice/SessionMistakes/SessionMistakesScreen';
import { SessionSummaryScreen } from '../../screens/Practice/SessionSummary/SessionSummaryScreen';
import { ReviewQueueScreen } from '../../screens/Review/ReviewQueue/ReviewQueueScreen';
import type { Item } from '../../services/api/types';
import type { AnsweredStep, UnavailableReason } from '../../store/practice/types';
import { RootStack } from '../RootStack';

export type PracticeParamList = {
  ReviewQueue: undefined;
  Practice: undefined;
  PracticeUnavailable: { reason: Exclude<UnavailableReason, 'dailyLimit'> };
  SessionSummary: undefined;
  SessionMistakes: { mistakes: AnsweredStep[] };
  /** `answer` is null for an unanswered test item, and absent when the item was not asked. */
  QuestionDetail: { item: Item; answer?: Answer | null; choiceOrder?: string[] };
};

export const practiceRoutes = (
  <>
    <RootStack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
    <RootStack.Screen
      name="Practice"
      component={PracticeScreen}
      options={{ gestureEnabled: false }}
    />
    <RootStack.Screen name="PracticeUnavailable" component={PracticeUnavailableScreen} />
    <RootStack.Screen
      name="SessionSummary"
      component={SessionSummaryScreen}
      options={{ animation: 'fade' }}
    />
    <RootStack.Screen name="SessionMistakes" component={SessionMistakesScreen} />
    <RootStack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
  </>
);
