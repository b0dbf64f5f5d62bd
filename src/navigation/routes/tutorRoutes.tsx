import type { Answer } from '../../../engine/src/index.ts';
import type { Item } from '../../services/api/types';

export type TutorParamList = {
  TutorThreads: undefined;
  TutorChat: { threadId?: string; question?: { item: Item; answer: Answer | null } };
};

export const tutorRoutes = <></>;
