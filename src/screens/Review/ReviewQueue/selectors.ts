import { createSelector } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import { countUpcomingReviews, type Timestamp } from '../../../../engine/src/index.ts';
import { selectReviewQueueInput } from '../../../store/progress/selectors';

const UPCOMING_DAY_COUNT = 7;

export interface UpcomingReviewDay {
  endsAt: Timestamp;
  dueCount: number;
}

/** Today, which includes the current queue, and the six days after it. */
export const selectUpcomingReviewDays = createSelector(
  [selectReviewQueueInput],
  (input): UpcomingReviewDay[] => {
    const dayEnds = Array.from({ length: UPCOMING_DAY_COUNT }, (_, dayIndex) =>
      endOfDay(addDays(input.now, dayIndex)).getTime(),
    );
    const dueCounts = countUpcomingReviews({ ...input, dayEnds });
    return dayEnds.map((endsAt, dayIndex) => ({ endsAt, dueCount: dueCounts[dayIndex] ?? 0 }));
  },
);
