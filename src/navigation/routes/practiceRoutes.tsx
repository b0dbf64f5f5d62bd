import { lazy } from 'react';

import type { Answer } from '../../../engine/src/index.ts';
import type { Item } from '../../services/api/types';
import type { AnsweredStep, UnavailableReason } from '../../store/practice/types';
import { RootStack } from '../RootStack';

const PracticeScreen = lazy(() =>
  import('../../screens/Practice/Practice/PracticeScreen').then(m => ({
    default: m.PracticeScreen,
  })),
);
const PracticeUnavailableScreen = lazy(() =>
  import('../../screens/Practice/PracticeUnavailable/PracticeUnavailableScreen').then(m => ({
    default: m.PracticeUnavailableScreen,
  })),
);
const SessionSummaryScreen = lazy(() =>
  import('../../screens/Practice/SessionSummary/SessionSummaryScreen').then(m => ({
    default: m.SessionSummaryScreen,
  })),
);
const SessionMistakesScreen = lazy(() =>
  import('../../screens/Practice/SessionMistakes/SessionMistakesScreen').then(m => ({
    default: m.SessionMistakesScreen,
  })),
);
const QuestionDetailScreen = lazy(() =>
  import('../../screens/Practice/QuestionDetail/QuestionDetailScreen').then(m => ({
    default: m.QuestionDetailScreen,
  })),
);

export type PracticeParamList = {
  Practice: undefined;
  PracticeUnavailable: { reason: Exclude<UnavailableReason, 'dailyLimit'> };
  SessionSummary: undefined;
  SessionMistakes: { mistakes: AnsweredStep[] };
  /** `answer` is null for an unanswered test item, and absent when the item was not asked. */
  QuestionDetail: { item: Item; answer?: Answer | null; choiceOrder?: string[] };
};

export const practiceRoutes = (
  <>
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
