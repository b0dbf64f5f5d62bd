import {
  buildAttempt,
  buildBank,
  buildFlashcardGrade,
  buildProgress,
  FIVE_DOMAIN_BLUEPRINT,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import {
  countUpcomingReviews,
  listReviewQueue,
  type ReviewQueueInput,
  type StudyEvent,
} from './index.ts';

const bank = buildBank(FIVE_DOMAIN_BLUEPRINT, 3);

function buildWrongAttempt(itemId: string, day: number) {
  return buildAttempt({ itemId, isCorrect: false, ...getEventTime(day) });
}

function buildInput(events: StudyEvent[], day: number, overrides: Partial<ReviewQueueInput> = {}) {
  return {
    progress: buildProgress(events),
    bank,
    flashcards: [],
    targetDate: null,
    ...getClock(day),
    ...overrides,
  };
}

function listQueueIds(input: ReviewQueueInput) {
  return listReviewQueue(input).map(entry => entry.id);
}

describe('listReviewQueue', () => {
  it.each([
    [2.4, []],
    [2.5, ['d0-0']],
  ])('lists, %d days after a wrong answer, %j', (day, expectedIds) => {
    expect(listQueueIds(buildInput([buildWrongAttempt('d0-0', 0)], day))).toEqual(expectedIds);
  });

  it('orders oldest first with the domains interleaved', () => {
    const events = ['d1-2', 'd1-1', 'd1-0', 'd0-0', 'd2-0', 'd0-1'].map(buildWrongAttempt);

    expect(listQueueIds(buildInput(events, 20))).toEqual([
      'd1-2',
      'd0-0',
      'd2-0',
      'd1-1',
      'd0-1',
      'd1-0',
    ]);
  });

  it('omits a retired item', () => {
    expect(listQueueIds(buildInput([buildWrongAttempt('retired', 0)], 20))).toEqual([]);
  });

  it('omits a deleted flashcard', () => {
    expect(listQueueIds(buildInput([buildFlashcardGrade()], 20))).toEqual([]);
  });

  it('lists a new flashcard at once, even if its device clock was ahead', () => {
    const flashcards = [{ id: 'flashcard', domainId: null, createdAt: getClock(1).now }];

    expect(listReviewQueue(buildInput([], 0, { flashcards }))).toMatchObject([
      { id: 'flashcard', source: 'flashcard', retrievability: null },
    ]);
  });
});

describe('the last 7 days before the exam', () => {
  // The card falls due on 2027-01-13.
  const unsureAttempt = buildAttempt({ confidence: 'low' });

  it.each([
    { title: 'offers a card that would fall due after the exam', day: 3, expectedIds: ['d0-0'] },
    { title: 'does not offer it 8 days before the exam', day: 2, expectedIds: [] },
    { title: 'does not offer it once the date has passed', day: 11, expectedIds: [] },
  ])('$title', ({ day, expectedIds }) => {
    expect(listQueueIds(buildInput([unsureAttempt], day, { targetDate: '2027-01-11' }))).toEqual(
      expectedIds,
    );
  });

  it('offers it only once', () => {
    const events = [unsureAttempt, buildAttempt(getEventTime(3))];

    expect(listQueueIds(buildInput(events, 4, { targetDate: '2027-01-11' }))).toEqual([]);
  });

  it('keeps the schedule of a card that falls due before the exam', () => {
    expect(listQueueIds(buildInput([unsureAttempt], 10, { targetDate: '2027-01-16' }))).toEqual([]);
  });
});

it('counts upcoming reviews per day, with overdue cards under today', () => {
  const events = [
    buildWrongAttempt('d0-0', 0),
    buildWrongAttempt('d0-1', 10),
    buildWrongAttempt('d0-2', 10),
  ];
  const dayEnds = [11, 12, 13].map(day => getClock(day).now);

  expect(countUpcomingReviews({ ...buildInput(events, 10), dayEnds })).toEqual([1, 0, 2]);
});
