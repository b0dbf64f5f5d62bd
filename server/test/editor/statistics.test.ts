import { describe, expect, it } from 'vitest';
import type { Answer } from '../../../engine/src/index.ts';
import { attempts } from '../../src/attempts/attempts.table.ts';
import type { EditorItem } from '../../src/editor/items/editor-items.schemas.ts';
import { itemStatisticsSchema } from '../../src/editor/statistics/statistics.schemas.ts';
import type { ItemContent } from '../../src/items/items.schemas.ts';
import { buildAttempt } from '../support/attempts.ts';
import { buildItemContent } from '../support/fixture-content.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, createUser } from '../support/users.ts';
import { createItem, searchItems, updateItem } from './support.ts';

const server = await startTestServer();
const editor = await createUser(server, { isEditor: true });
const learner = await createLearner(server);

interface Responses {
  count: number;
  ability: number;
  answer: Answer;
  isCorrect?: boolean;
  isFirstAttempt?: boolean;
}

const MISKEYED_RESPONSES = [
  { count: 10, ability: 1, answer: ['B'] },
  { count: 30, ability: -1, answer: ['A'], isCorrect: true },
];

async function createAnsweredItem(responses: Responses[], overrides: Partial<ItemContent> = {}) {
  const item = await createItem(editor, { content: buildItemContent(overrides) });
  const defaults = {
    userId: learner.id,
    examId: item.examId,
    domainId: item.content.domainId,
    sessionKind: 'adaptive' as const,
    guessRate: 0.25,
    occurredAt: NOW,
    isCorrect: false,
    isFirstAttempt: true,
  };
  const rows = responses.flatMap(({ count, ...response }) =>
    Array.from({ length: count }, () => ({
      ...buildAttempt(learner, item),
      ...defaults,
      ...response,
    })),
  );
  await server.database.insert(attempts).values(rows);
  return item;
}

async function readStatistics({ id }: EditorItem) {
  return itemStatisticsSchema.parse(
    (await editor.api.get(`/items/${id}/statistics`).expect(200)).body,
  );
}

describe('GET /items/:id/statistics', () => {
  it('has no figures before the first attempt', async () => {
    expect(await readStatistics(await createItem(editor))).toMatchObject({
      attemptCount: 0,
      correctShare: null,
    });
  });

  it('gives the share of each choice', async () => {
    const { answers } = await readStatistics(await createAnsweredItem(MISKEYED_RESPONSES));

    expect(answers.map(answer => answer.share)).toEqual([0.75, 0.25, 0, 0]);
  });

  it('ignores repeated attempts', async () => {
    const item = await createAnsweredItem([
      { count: 3, ability: 0, answer: ['B'], isFirstAttempt: false },
    ]);

    expect(await readStatistics(item)).toHaveProperty('attemptCount', 0);
  });

  it.each<[string, Responses[], string | null]>([
    ['strong learners prefer a distractor', MISKEYED_RESPONSES, 'B'],
    [
      'only weak learners prefer a distractor',
      [
        { count: 10, ability: 1, answer: ['A'], isCorrect: true },
        { count: 30, ability: -1, answer: ['B'] },
      ],
      null,
    ],
    ['there are 29 attempts', [{ count: 29, ability: 1, answer: ['B'] }], null],
  ])('sets suspectedKey when %s', async (_title, responses, expectedKey) => {
    expect(await readStatistics(await createAnsweredItem(responses))).toHaveProperty(
      'suspectedKey',
      expectedKey,
    );
  });

  it('suspects the value that strong learners enter for a numeric item', async () => {
    const item = await createAnsweredItem([{ count: 30, ability: 1, answer: 25 }], {
      type: 'numeric',
      choices: [],
      correctKeys: [],
      numericAnswer: 2.5,
      tolerance: 0,
    });

    expect(await readStatistics(item)).toHaveProperty('suspectedKey', '25');
  });

  it.each([
    [{ correctKeys: ['B'] }, 0],
    [{ rationale: 'Reworded.' }, 40],
  ])('counts, after the edit %o, %i attempts', async (changes, expectedCount) => {
    const item = await createAnsweredItem(MISKEYED_RESPONSES);

    await updateItem(editor, item, changes).expect(200);

    expect(await readStatistics(item)).toHaveProperty('attemptCount', expectedCount);
  });
});

it('GET /items filters by suspected key', async () => {
  const { id } = await createAnsweredItem(MISKEYED_RESPONSES, { topic: 'Flag filter' });
  await createItem(editor, { content: buildItemContent({ topic: 'Flag filter' }) });

  const page = await searchItems(editor, { search: 'Flag filter', problem: 'suspectedKey' });

  expect(page.items).toMatchObject([{ id, hasSuspectedKey: true }]);
});
