import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readExamDirectory } from '../../src/content/read-content.ts';
import { buildExamSource, buildItemContent } from '../support/fixture-content.ts';

const { type, topic, stem, choices, correctKeys, rationale } = buildItemContent();
const commonFields = { externalId: 'item-1', difficultyRating: 'easy', topic, stem, rationale };
const choiceEntry = { ...commonFields, type, choices, correctKeys };

async function readExamFiles(itemFile: object, exam = buildExamSource().exam) {
  const directory = await mkdtemp(path.join(tmpdir(), 'handa-content-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(path.join(directory, 'items'));
  await writeFile(path.join(directory, 'exam.json'), JSON.stringify(exam));
  await writeFile(
    path.join(directory, 'items', 'a.json'),
    JSON.stringify({ domainCode: 'A', items: [], ...itemFile }),
  );
  return readExamDirectory(directory);
}

describe('reading content files', () => {
  it('converts the difficulty rating and resolves the passage', async () => {
    const { items } = await readExamFiles({
      passages: [{ externalId: 'passage-1', title: 'Title', text: 'Text' }],
      items: [{ ...choiceEntry, passageExternalId: 'passage-1' }],
    });

    expect(items[0]?.content).toEqual(
      buildItemContent({
        difficulty: -0.9,
        passage: { id: 'passage-1', title: 'Title', text: 'Text' },
      }),
    );
  });

  it('accepts a numeric item whose answer is 0', async () => {
    const { items } = await readExamFiles({
      items: [{ ...commonFields, type: 'numeric', numericAnswer: 0, tolerance: 0 }],
    });

    expect(items).toMatchObject([{ content: { numericAnswer: 0, choices: [] } }]);
  });

  it.each([
    ['subset of the choice keys', { items: [{ ...choiceEntry, correctKeys: ['Z'] }] }],
    ['exactly 1 correct key', { items: [{ ...choiceEntry, correctKeys: ['A', 'B'] }] }],
    ['at least 2 entries', { items: [{ ...choiceEntry, choices: choices.slice(0, 1) }] }],
    [
      'distinct text',
      {
        items: [{ ...choiceEntry, choices: choices.map(choice => ({ ...choice, text: 'Same' })) }],
      },
    ],
    ['unknown passageExternalId', { items: [{ ...choiceEntry, passageExternalId: 'absent' }] }],
    ['duplicate externalId item-1', { items: [choiceEntry, choiceEntry] }],
    ['unknown domainCode Z', { domainCode: 'Z' }],
  ])('refuses an item file with the message "%s"', async (expectedMessage, itemFile) => {
    await expect(readExamFiles(itemFile)).rejects.toThrow(expectedMessage);
  });

  it('refuses a blueprint whose band cuts descend', async () => {
    const { exam } = buildExamSource({ bandCuts: [0.8, 0.7, 0.6] });

    await expect(readExamFiles({}, exam)).rejects.toThrow('bandCuts must be in ascending order');
  });
});
