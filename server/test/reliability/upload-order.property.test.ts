import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { type Grade, shiftLocalDate } from '../../../engine/src/index.ts';
import type { Item } from '../../src/items/items.schemas.ts';
import {
  buildAttempt,
  listStoredAttempts,
  postAttempts,
  WRONG_ANSWER,
} from '../support/attempts.ts';
import { buildGrade, postGrades } from '../support/flashcards.ts';
import { listItems } from '../support/items.ts';
import { getExamProgress } from '../support/progress.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner } from '../support/users.ts';

/** Enough reviews to refit the forgetting curve. */
const EVENT_COUNT = 70;
const BATCH_COUNT = 6;

interface GeneratedEvent {
  idPrefix: string;
  item: Item;
  localDate: string;
  time: string;
  /** The answer of an attempt, or the grade of a flashcard. */
  outcome: string[] | Grade;
  /** A second index is a repeated upload. */
  batchIndexes: number[];
}

const server = await startTestServer();
const itemsOfTwoDomains = (await listItems(server)).slice(46, 54);

/** Has few distinct times, so that some events tie. */
const eventArbitrary = fc.record({
  item: fc.constantFrom(...itemsOfTwoDomains),
  localDate: fc.nat(20).map(dayIndex => shiftLocalDate('2026-11-01', 2 * dayIndex)),
  time: fc.constantFrom('T09:00:00.000Z', 'T09:00:00.001Z', 'T23:59:59.999Z'),
  outcome: fc.constantFrom<GeneratedEvent['outcome']>(['A'], WRONG_ANSWER, 'again', 'easy'),
  batchIndexes: fc.array(fc.nat(BATCH_COUNT - 1), { minLength: 1, maxLength: 2 }),
});
const historyArbitrary = fc
  .array(eventArbitrary, { minLength: EVENT_COUNT, maxLength: EVENT_COUNT })
  .map(events =>
    events.map((event, index) => ({ ...event, idPrefix: String(index).padStart(8, '0') })),
  );

/** Uploads `batches` in order as a new learner, and returns everything that derives from them. */
async function uploadAsNewLearner(batches: GeneratedEvent[][]) {
  const learner = await createLearner(server);
  // Ids break ties, so they sort alike for every learner. Those of grades must be unique.
  const idSuffix = randomUUID().slice(8);
  for (const batch of batches) {
    const attempts = [];
    const grades = [];
    for (const { idPrefix, item, localDate, time, outcome } of batch) {
      const fields = { id: idPrefix + idSuffix, localDate };
      if (typeof outcome === 'string') {
        grades.push(
          buildGrade(item.id, {
            ...fields,
            cardSource: 'item',
            grade: outcome,
            gradedAt: localDate + time,
          }),
        );
      } else {
        attempts.push(
          buildAttempt(learner, item, { ...fields, answer: outcome, answeredAt: localDate + time }),
        );
      }
    }
    if (attempts.length > 0) await postAttempts(learner, attempts);
    if (grades.length > 0) await postGrades(learner, grades);
  }
  const storedAttempts = await listStoredAttempts(server, learner.id);
  return {
    progress: await getExamProgress(learner),
    attemptResults: new Map(
      storedAttempts.map(({ id, isFirstAttempt, ability }) => [
        id.slice(0, 8),
        { isFirstAttempt, ability },
      ]),
    ),
  };
}

function getSortKey({ localDate, time, idPrefix }: GeneratedEvent) {
  return localDate + time + idPrefix;
}

it('any order, batching and repetition of uploads gives the state of uploading in time order', async () => {
  const property = fc.asyncProperty(historyArbitrary, async history => {
    const sortedHistory = history.toSorted((first, second) =>
      getSortKey(first).localeCompare(getSortKey(second)),
    );
    const expectedState = await uploadAsNewLearner(sortedHistory.map(event => [event]));
    const batches = Array.from({ length: BATCH_COUNT }, (_, batchIndex) =>
      history.filter(event => event.batchIndexes.includes(batchIndex)),
    );

    expect(await uploadAsNewLearner(batches)).toEqual(expectedState);
  });

  await fc.assert(property, { seed: 1, numRuns: 8 });
});
