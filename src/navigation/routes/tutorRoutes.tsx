import { TutorChatScreen } from '../../screens/Tutor/TutorChat/TutorChatScreen';
import { TutorThreadsScreen } from '../../screens/Tutor/TutorThreads/TutorThreadsScreen';
import type { TutorQuestion } from '../../services/api/tutorApi';
import { RootStack } from '../RootStack';

export type TutorParamList = {
  TutorThreads: undefined;
  /** With neither parameter, it starts a standalone thread about the active exam. */
  TutorChat: { threadId?: string; question?: TutorQuestion };
};

export const tutorRoutes = (
  <>
    <RootStack.Screen name="TutorThreads" component={TutorThreadsScreen} />
    <RootStack.Screen name="TutorChat" component={TutorChatScreen} />
  </>
);
