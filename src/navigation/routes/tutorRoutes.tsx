import { lazy } from 'react';

import type { TutorQuestion } from '../../services/api/tutorApi';
import { RootStack } from '../RootStack';

export type TutorParamList = {
  TutorThreads: undefined;
  /** With neither parameter, it starts a standalone thread about the active exam. */
  TutorChat: { threadId?: string; question?: TutorQuestion };
};

const TutorChatScreen = lazy(() =>
  import('../../screens/Tutor/TutorChat/TutorChatScreen').then(m => ({
    default: m.TutorChatScreen,
  })),
);
const TutorThreadsScreen = lazy(() =>
  import('../../screens/Tutor/TutorThreads/TutorThreadsScreen').then(m => ({
    default: m.TutorThreadsScreen,
  })),
);

export const tutorRoutes = (
  <>
    <RootStack.Screen name="TutorThreads" component={TutorThreadsScreen} />
    <RootStack.Screen name="TutorChat" component={TutorChatScreen} />
  </>
);
