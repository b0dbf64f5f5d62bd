import fc from 'fast-check';

import {
  buildBank,
  buildBlueprint,
  buildFlashcardGrade,
  buildItemAttempt,
  buildList,
  buildProgress,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import {
  applyStudyEvent,
  computeDailyPlan,
  computeReadiness,
  computeScoreTrend,
  type ExamProgress,
  getReviewCard,
  isRefitDue,
  replayStudyEvents,
  type StudyEvent,
} from './index.ts';

const blueprint = buildBlueprint([0.7, 0.3], { sectionMinimum: 0.6 });
const bank = buildBank(blueprint, 6);

const itemArbitrary = fc.constantFrom(...bank);
const attemptArbitrary = fc
  .record({
    item: itemArbitrary,
    isCorrect: fc.boolean(),
    difficulty: fc.double({ min: -4, max: 4, noNaN: true }),
    confidence: fc.constantFrom('low', 'high', null),
    sessionKind: fc.constantFrom('adaptive', 'review', 'mock'),
  })
  .map(({ item, ...overrides }) => buildItemAttempt(item, overrides));
const gradeArbitrary = fc
  .tuple(itemArbitrary, fc.constantFrom('again', 'hard', 'good', 'easy'))
  .map(([item, grade]) => buildFlashcardGrade({ cardId: item.id, cardSource: 'item', grade }));
/** Events at distinct hours of 30 days, in arbitrary order. */
const eventsArbitrary = fc
  .uniqueArray(
    fc.tuple(fc.nat(30 * 24), fc.oneof(attemptArbitrary, attemptArbitrary, gradeArbitrary)),
    { selector: ([hour]) => hour, minLength: 30, maxLength: 80 },
  )
  .map(entries => entries.map(([hour, event]) => ({ ...event, ...getEventTime(hour / 24) })));

function checkProperty(assertProperty: (events: StudyEvent[]) => void) {
  fc.assert(fc.property(eventsArbitrary, assertProperty), { seed: 1, numRuns: 25 });
}

function sortEvents(events: StudyEvent[]) {
  return [...events].sort((first, second) => first.occurredAt - second.occurredAt);
}

function pickEntry<T>(record: Record<string, T>, key: string) {
  return Object.fromEntries(Object.entries(record).filter(([entryKey]) => entryKey === key));
}

/** Loads only the entries that the event names, through JSON, and merges the result back. */
function applyToPartialState(stored: ExamProgress, event: StudyEvent): ExamProgress {
  const id = event.kind === 'attempt' ? event.itemId : event.cardId;
  const { summary, seenItems, cards, days } = stored;
  const partial: ExamProgress = JSON.parse(
    JSON.stringify({
      summary,
      seenItems: pickEntry(seenItems, id),
      cards: pickEntry(cards, id),
      days: isRefitDue(summary, event.localDate) ? days : pickEntry(days, event.localDate),
    }),
  );
  applyStudyEvent(partial, event);
  return {
    summary: partial.summary,
    seenItems: { ...seenItems, ...partial.seenItems },
    cards: { ...cards, ...partial.cards },
    days: { ...days, ...partial.days },
  };
}

function listNonFiniteNumbers(value: unknown): number[] {
  if (typeof value === 'number') {
    return Number.isFinite(value) ? [] : [value];
  }
  return typeof value === 'object' && value
    ? Object.values(value).flatMap(listNonFiniteNumbers)
    : [];
}

it('replays to the state that step-by-step application to stored entries gives', () => {
  checkProperty(unsortedEvents => {
    const events = sortEvents(unsortedEvents);

    const progress = events.reduce(applyToPartialState, buildProgress([], blueprint));

    expect(replayStudyEvents(progress.summary, events)).toEqual(progress);
  });
});

it('replays to one state whatever order the events were first applied in', () => {
  checkProperty(events => {
    const { summary } = buildProgress(events, blueprint);

    const progress = replayStudyEvents(summary, sortEvents(events));

    expect(progress).toEqual(buildProgress(sortEvents(events), blueprint));
  });
});

it('yields only finite numbers, even when the clock jumps back and forth', () => {
  checkProperty(events => {
    const firstAttempts = bank.map(item => buildItemAttempt(item));
    const progress = buildProgress([...firstAttempts, ...events], blueprint);
    const input = {
      blueprint,
      bank,
      progress,
      targetDate: '2027-01-16',
      remainingAllowance: null,
      ...getClock(15),
    };

    const outputs = [
      progress,
      computeReadiness(input),
      computeDailyPlan(input),
      computeScoreTrend(input),
    ];

    expect(listNonFiniteNumbers(outputs)).toEqual([]);
  });
});

it('keeps the due date valid after 100 easy grades', () => {
  const easyGrades = buildList(100, day =>
    buildFlashcardGrade({
      cardId: 'd0-0',
      cardSource: 'item',
      grade: 'easy',
      ...getEventTime(day),
    }),
  );

  checkProperty(events => {
    const card = getReviewCard(buildProgress([...events, ...easyGrades], blueprint), 'd0-0');

    expect(new Date(card?.dueAt ?? NaN).getUTCFullYear()).toBe(2028);
  });
});
