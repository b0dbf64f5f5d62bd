import {
  AUTHORED_DIFFICULTY,
  type ItemType,
  validateDistinctChoices,
  validateItemContent,
  type ValidationIssue,
} from '../../../../engine/src/index.ts';
import type { ItemContent } from '../../items/items.schemas.ts';
import { CHOICE_KEYS, type Column, findColumn, normalizeName } from './columns.ts';
import { describeItemIssue } from './describe-item-issue.ts';
import type { ItemRow } from './item-row.ts';

const DIFFICULTY_BY_NAME = new Map(Object.entries(AUTHORED_DIFFICULTY));

const TYPE_BY_NAME = new Map<string, ItemType>([
  ['single', 'single'],
  ['singlechoice', 'single'],
  ['multi', 'multi'],
  ['multipleselect', 'multi'],
  ['numeric', 'numeric'],
]);

/** Reads `a, c`, `A and C`, `A/C`, `(B)` and `b.`. */
function parseCorrectKeys(row: ItemRow): string[] {
  const words = row
    .getText('correctKeys')
    .toUpperCase()
    .split(/[\s,;|/&.()]+/);
  return words.filter(word => word !== '' && word !== 'AND');
}

function parseType(row: ItemRow, correctKeys: string[]): ItemType {
  const type = TYPE_BY_NAME.get(normalizeName(row.getText('type')));
  if (type) return type;
  if (row.cells.has('type')) row.rejectCell('type', 'single, multi or numeric');
  if (row.cells.has('numericAnswer')) return 'numeric';
  return correctKeys.length > 1 ? 'multi' : 'single';
}

function parseDifficulty(row: ItemRow): number {
  return (
    DIFFICULTY_BY_NAME.get(normalizeName(row.getText('difficulty'))) ??
    row.parseNumber('difficulty', 'easy, medium, hard or a number') ??
    AUTHORED_DIFFICULTY.medium
  );
}

function parseChoices(row: ItemRow): ItemContent['choices'] {
  return CHOICE_KEYS.map(key => ({
    key,
    text: row.getText(`choice${key}`),
    explanation: row.getText(`explanation${key}`),
  })).filter(choice => choice.text !== '' || choice.explanation !== '');
}

/** An issue of the whole list of choices goes to the first cell that the editor must change. */
function getChoiceListColumn(row: ItemRow, { type }: ItemContent): Column {
  const columns = CHOICE_KEYS.map(key => `choice${key}` as const);
  const mustBeEmpty = type === 'numeric';
  return columns.find(column => row.cells.has(column) === mustBeEmpty) ?? 'choiceA';
}

function getIssueColumn(
  { path }: ValidationIssue<string>,
  row: ItemRow,
  content: ItemContent,
): Column {
  const [field, choiceIndex, choiceField] = path;
  let name = path.join('');
  if (field === 'choices') {
    if (typeof choiceIndex !== 'number') return getChoiceListColumn(row, content);
    const prefix = choiceField === 'explanation' ? 'explanation' : 'choice';
    name = `${prefix}${content.choices[choiceIndex]?.key}`;
  }
  const column = findColumn(name);
  if (!column) throw new Error(`No column corresponds to the issue path ${path.join('.')}`);
  return column;
}

/** Builds the content of `row`, and adds an issue to `row` for each rule that it breaks. */
export function parseItemContent(
  row: ItemRow,
  { domainId, passage }: Pick<ItemContent, 'domainId' | 'passage'>,
): ItemContent {
  const correctKeys = parseCorrectKeys(row);
  const content: ItemContent = {
    domainId,
    type: parseType(row, correctKeys),
    topic: row.getText('topic'),
    stem: row.getText('stem'),
    passage,
    choices: parseChoices(row),
    correctKeys,
    numericAnswer: row.parseNumber('numericAnswer'),
    tolerance: row.parseNumber('tolerance'),
    unit: row.getText('unit') || null,
    rationale: row.getText('rationale'),
    difficulty: parseDifficulty(row),
  };
  for (const issue of [...validateItemContent(content), ...validateDistinctChoices(content)]) {
    const column = getIssueColumn(issue, row, content);
    row.addIssue(column, describeItemIssue(issue.code, column));
  }
  return content;
}
