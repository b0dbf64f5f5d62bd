import { buildAttempt, buildFlashcardGrade, buildProgress } from '../test/builders.ts';
import { applyStudyEvent } from './index.ts';

it.each([
  ['adaptive', 1],
  ['review', 1],
  ['custom', 1],
  ['diagnostic', 0],
  ['mock', 0],
] as const)('counts one %s answer as %d toward the free cap', (sessionKind, expectedCount) => {
  const progress = buildProgress([buildAttempt({ sessionKind })]);

  expect(progress.days['2027-01-01']?.practiceCount).toBe(expectedCount);
});

it('does not count a flashcard grade toward the free cap', () => {
  const progress = buildProgress([buildFlashcardGrade()]);

  expect(progress.days['2027-01-01']).toMatchObject({ practiceCount: 0, flashcardCount: 1 });
});

it('returns the ability from before a first attempt', () => {
  const result = applyStudyEvent(buildProgress(), buildAttempt());

  expect(result).toEqual({ isFirstAttempt: true, ability: expect.closeTo(0.698612, 6) });
});

it('leaves the forecast unchanged by a repeated item', () => {
  const progress = buildProgress([buildAttempt(), buildAttempt()]);

  expect(progress.summary.forecast).toEqual(buildProgress([buildAttempt()]).summary.forecast);
});

it('treats an item that was shown as a flashcard as seen', () => {
  const progress = buildProgress([buildFlashcardGrade({ cardId: 'd0-0', cardSource: 'item' })]);

  expect(applyStudyEvent(progress, buildAttempt()).isFirstAttempt).toBe(false);
});

it('clears the missed flag on a later correct answer', () => {
  const progress = buildProgress([buildAttempt({ isCorrect: false }), buildAttempt()]);

  expect(progress.seenItems['d0-0']?.isMissed).toBe(false);
});

it('accepts a domain that was added after enrollment', () => {
  const progress = buildProgress([buildAttempt({ domainId: 'added' })]);

  expect(progress.summary.forecast.firstAttemptCounts).toEqual([0, 0, 0, 0, 0, 1]);
});
