import { selectUpcomingItems } from '../../../engine/src/index.ts';
import type { EnrolledExam } from '../exams/selectors';
import type { RootState } from '../types';
import { selectPracticeBank, selectPracticeCandidates } from './selectors';

interface UpcomingItemsPlan {
  cachedIds: string[];
  missingIds: string[];
}

/** Lists the next `count` items of the exam or of one domain, by whether they are on the phone. */
export function planUpcomingItems(
  state: RootState,
  { exam, progress }: EnrolledExam,
  { count, domainId }: { count: number; domainId?: string },
): UpcomingItemsPlan {
  const bank = selectPracticeBank(state, exam.id);
  const itemIds = selectUpcomingItems({
    blueprint: exam,
    bank: domainId ? bank.filter(item => item.domainId === domainId) : bank,
    progress,
    now: state.clock.now,
    random: Math.random,
    count,
    retainedIds: selectPracticeCandidates(state, exam.id).map(({ id }) => id),
  });
  const { itemsById } = state.itemCache;
  return {
    cachedIds: itemIds.filter(itemId => itemId in itemsById),
    missingIds: itemIds.filter(itemId => !(itemId in itemsById)),
  };
}
