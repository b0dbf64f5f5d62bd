import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { MAX_ITEM_LOOKUP_COUNT } from '../../engine/src/index.ts';
import type { Item, ItemIndex, SignInResult } from '../../src/services/api/types';
import { splitIntoChunks } from '../../src/utils/splitIntoChunks';
import { getButton, openMenuEntry } from './actions';
import { restartApp } from './device';
import { openAsNewLearner, readFromApi } from './learners';

const KEY_LABELS: Record<string, string> = { '-': 'Minus', '.': 'Decimal point' };

/** Reads every published item of an exam. `learner` must be Pro. */
export async function readExamItems(page: Page, learner: SignInResult, examId: string) {
  const itemIndex: ItemIndex = await readFromApi(page, learner, `/exams/${examId}/item-index`);
  const itemIds = itemIndex.items.map(({ id }) => id);
  const items: Item[] = [];
  for (const chunkIds of splitIntoChunks(itemIds, MAX_ITEM_LOOKUP_COUNT)) {
    const response = await readFromApi(page, learner, `/items/lookup?ids=${chunkIds.join(',')}`);
    items.push(...response.items);
  }
  return items;
}

async function putRecord(page: Page, { token }: SignInResult, path: string, data: object) {
  await page.request.put(`/api${path}`, {
    headers: { authorization: `Bearer ${token}` },
    data: { ...data, updatedAt: new Date().toISOString() },
    failOnStatusCode: true,
  });
}

/** Stores bookmarks as another device would. The app receives them with its next sync. */
export async function storeBookmarks(page: Page, learner: SignInResult, items: Item[]) {
  for (const { id } of items) {
    await putRecord(page, learner, `/bookmarks/${id}`, { isBookmarked: true });
  }
}

/** Stores PNLE flashcards or custom sets as another device would. */
export async function storeRecords(
  page: Page,
  learner: SignInResult,
  collection: 'flashcards' | 'custom-sets',
  records: object[],
) {
  const createdAt = new Date().toISOString();
  for (const record of records) {
    await putRecord(page, learner, `/${collection}/${randomUUID()}`, {
      ...record,
      examId: 'pnle',
      createdAt,
    });
  }
}

/** Opens a run of the first item of `examId` that satisfies `predicate`. */
export async function openQuestion(page: Page, examId: string, predicate: (item: Item) => boolean) {
  const learner = await openAsNewLearner(page, { isPro: true, examIds: [examId] });
  const item = (await readExamItems(page, learner, examId)).find(predicate);
  if (!item) {
    throw new Error(`No item of ${examId} satisfies the predicate`);
  }
  await storeBookmarks(page, learner, [item]);
  await restartApp(page);
  await openMenuEntry(page, 'Bookmarks');
  await getButton(page, 'Practice these').click();
  await getButton(page, 'Check answer').waitFor();
  return item;
}

export function hasShortChoices({ type, choices }: Item) {
  return type === 'single' && choices.every(({ text }) => text.length < 24);
}

async function selectChoices(page: Page, item: Item, keys: string[]) {
  for (const { text } of item.choices.filter(({ key }) => keys.includes(key))) {
    // The name starts with the choice's letter, which depends on the shuffled order.
    await page.locator(`[aria-label$=${JSON.stringify(`. ${text}`)}]`).click();
  }
}

async function typeNumber(page: Page, value: number) {
  for (const character of String(value)) {
    await getButton(page, KEY_LABELS[character] ?? character).click();
  }
}

export async function enterCorrectAnswer(page: Page, item: Item) {
  if (item.numericAnswer === null) {
    await selectChoices(page, item, item.correctKeys);
  } else {
    await typeNumber(page, item.numericAnswer);
  }
}

export async function enterWrongAnswer(page: Page, item: Item) {
  const wrongKeys = item.choices
    .map(({ key }) => key)
    .filter(key => !item.correctKeys.includes(key));
  const keys = [...item.correctKeys.slice(1), ...wrongKeys.slice(0, 1)];
  if (item.numericAnswer === null) {
    await selectChoices(page, item, keys);
  } else {
    await typeNumber(page, Math.round(item.numericAnswer) + 100);
  }
}
