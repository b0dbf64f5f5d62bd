import {
  buildAttempt,
  buildFlashcardGrade,
  buildProgress,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import { applyStudyEvent, getReviewCard, previewGradeIntervals } from './index.ts';

const wrongAttempt = buildAttempt({ isCorrect: false });

describe('creating a card', () => {
  it('creates none for a confident correct answer', () => {
    expect(getReviewCard(buildProgress([buildAttempt({ confidence: 'high' })]), 'd0-0')).toBeNull();
  });

  it('creates one for a correct answer with low confidence', () => {
    const progress = buildProgress([buildAttempt({ confidence: 'low' })]);

    expect(getReviewCard(progress, 'd0-0')).toMatchObject({ stabilityDays: 75, lapses: 0 });
  });

  it.each(['adaptive', 'diagnostic', 'mock'] as const)(
    'schedules a wrong %s answer 2.4 days later',
    sessionKind => {
      const progress = buildProgress([{ ...wrongAttempt, sessionKind }]);

      expect(getReviewCard(progress, 'd0-0')?.dueAt).toBeCloseTo(
        Date.parse('2027-01-03T10:30:25Z'),
        -4,
      );
    },
  );
});

describe('grading a card', () => {
  it('raises stability 2 to 5 and moves the due time on a correct answer', () => {
    const progress = buildProgress();
    progress.cards['d0-0'] = {
      source: 'item',
      stabilityDays: 2,
      baseStabilityDays: 30,
      lapses: 1,
      lastReviewedAt: Date.parse('2027-01-01'),
      lastLocalDate: '2027-01-01',
    };

    applyStudyEvent(progress, buildAttempt(getEventTime(1)));

    expect(getReviewCard(progress, 'd0-0')).toMatchObject({
      stabilityDays: 5,
      dueAt: expect.closeTo(Date.parse('2027-01-02T19:30:08Z'), -4),
    });
  });

  it('halves stability and adds a lapse on a wrong repeat the same day', () => {
    const progress = buildProgress([wrongAttempt, wrongAttempt]);

    expect(getReviewCard(progress, 'd0-0')).toMatchObject({ stabilityDays: 7.5, lapses: 2 });
  });

  it('keeps stability on a correct repeat the same day that is not due', () => {
    const progress = buildProgress([wrongAttempt, buildAttempt(getEventTime(0.5))]);

    expect(getReviewCard(progress, 'd0-0')?.stabilityDays).toBe(15);
  });

  it('raises stability on a correct repeat the same day that is due', () => {
    const progress = buildProgress([wrongAttempt, wrongAttempt, wrongAttempt]);

    applyStudyEvent(progress, buildAttempt(getEventTime(0.9)));

    expect(getReviewCard(progress, 'd0-0')?.stabilityDays).toBe(9.375);
  });

  it('records the elapsed time relative to the card stability', () => {
    const progress = buildProgress([wrongAttempt, buildAttempt(getEventTime(3))]);

    expect(progress.days['2027-01-04']?.reviews).toEqual([
      { relativeElapsed: 6, guessRate: 0.25, isCorrect: true },
    ]);
  });

  it('adds no lapse for being overdue', () => {
    const progress = buildProgress([wrongAttempt, buildAttempt(getEventTime(200))]);

    expect(getReviewCard(progress, 'd0-0')?.lapses).toBe(1);
  });
});

describe('previewGradeIntervals', () => {
  it('returns the four intervals of a new flashcard', () => {
    const intervals = previewGradeIntervals({
      progress: buildProgress(),
      cardId: 'flashcard',
      ...getClock(0),
    });

    expect(intervals).toEqual({
      again: expect.closeTo(2.44),
      hard: expect.closeTo(5.85),
      good: expect.closeTo(12.19),
      easy: expect.closeTo(17.06),
    });
  });

  it('offers no longer interval on a repeat the same day', () => {
    const progress = buildProgress([buildFlashcardGrade({ grade: 'good' })]);

    expect(
      previewGradeIntervals({ progress, cardId: 'flashcard', ...getClock(0.5) }).easy,
    ).toBeCloseTo(12.19);
  });
});
