import type { Answer } from '../../../engine/src/index.ts';
import type { Item } from '../../services/api/types';
import type { UnavailableReason } from '../../store/practice/types';

export type PracticeParamList = {
  Practice: undefined;
  PracticeUnavailable: { reason: Exclude<UnavailableReason, 'dailyLimit'> };
  SessionSummary: undefined;
  /** `answer` is null for an unanswered test item, and absent when the item was not asked. */
  QuestionDetail: { item: Item; answer?: Answer | null };
};

export const practiceRoutes = <></>;
