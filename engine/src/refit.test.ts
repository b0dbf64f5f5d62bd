import {
  buildAttempt,
  buildFlashcardGrade,
  buildList,
  buildProgress,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import { applyStudyEvent, getReviewCard, previewGradeIntervals } from './index.ts';

/** Each card is graded good on day 0 and forgotten on day 10, which leaves stability 37.5. */
function buildProgressWithLapses(cardCount: number) {
  const firstGrades = buildList(cardCount, index =>
    buildFlashcardGrade({ cardId: `card-${index}` }),
  );
  const reviews = firstGrades.map(({ cardId }) =>
    buildFlashcardGrade({ cardId, grade: 'again', ...getEventTime(10) }),
  );
  return buildProgress([...firstGrades, ...reviews]);
}

it.each([
  {
    title: 'keeps the default below 20 reviews',
    reviewCount: 19,
    day: 11,
    baseStabilityDays: 30,
    fittedReviewCount: 0,
  },
  {
    title: 'waits for the next local date',
    reviewCount: 20,
    day: 10.5,
    baseStabilityDays: 30,
    fittedReviewCount: 0,
  },
  {
    title: 'refits on the first event of a new date',
    reviewCount: 20,
    day: 11,
    baseStabilityDays: 15,
    fittedReviewCount: 20,
  },
])('$title', ({ reviewCount, day, baseStabilityDays, fittedReviewCount }) => {
  const progress = buildProgressWithLapses(reviewCount);

  applyStudyEvent(progress, buildAttempt(getEventTime(day)));

  expect(progress.summary).toMatchObject({ baseStabilityDays, fittedReviewCount });
});

it('rescales existing cards to the fitted base stability', () => {
  const progress = buildProgressWithLapses(20);

  applyStudyEvent(progress, buildAttempt(getEventTime(11)));

  expect(getReviewCard(progress, 'card-0')?.stabilityDays).toBe(18.75);
});

it('previews intervals under the refit that the grade will trigger', () => {
  const progress = buildProgressWithLapses(20);

  expect(previewGradeIntervals({ progress, cardId: 'new', ...getClock(11) }).good).toBeCloseTo(
    6.09,
  );
});

it('leaves the progress unchanged by a preview', () => {
  const progress = buildProgressWithLapses(20);

  previewGradeIntervals({ progress, cardId: 'new', ...getClock(11) });

  expect(progress).toEqual(buildProgressWithLapses(20));
});
