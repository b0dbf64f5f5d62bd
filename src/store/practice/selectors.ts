import type { Item } from '../../services/api/types';
import { selectOpenTestItemIds } from '../testRuns/selectors';
import type { RootState } from '../types';
import type { PracticeRun } from './types';

export type HiddenKeyReason = 'inOpenTest' | 'unseen';

export function selectPracticeRun(state: RootState): PracticeRun | null {
  return state.practice.run;
}

/** Why the key of `item` must not be shown outside a run, or null if it may be. */
export function selectHiddenKeyReason(state: RootState, item: Item): HiddenKeyReason | null {
  if (selectOpenTestItemIds(state).has(item.id)) {
    return 'inOpenTest';
  }
  return state.progress.byExamId[item.examId]?.seenItems[item.id] ? null : 'unseen';
}
