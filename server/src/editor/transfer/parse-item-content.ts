import { AUTHORED_DIFFICULTY, type ItemType } from '../../../../engine/src/index.ts';
import { type ItemContent, itemContentSchema } from '../../items/items.schemas.ts';
import { CHOICE_KEYS, type Column, normalizeName } from './columns.ts';
import type { ItemRow } from './item-row.ts';

const DIFFICULTY_BY_NAME = new Map(Object.entries(AUTHORED_DIFFICULTY));

const TYPE_BY_NAME = new Map<string, ItemType>([
  ['single', 'single'],
  ['singlechoice', 'single'],
  ['multi', 'multi'],
  ['multipleselect', 'multi'],
  ['numeric', 'numeric'],
]);

const COLUMN_BY_FIELD_PATH: Record<string, Column> = {
  choices: 'choiceA',
  'passage.id': 'passageId',
  'passage.title': 'passageTitle',
  'passage.text': 'passageText',
};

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

function getIssueColumn(path: PropertyKey[], { choices }: ItemContent): string {
  const [field, choiceIndex, choiceField] = path;
  if (field === 'choices' && typeof choiceIndex === 'number') {
    return `${choiceField === 'explanation' ? 'explanation' : 'choice'}${choices[choiceIndex]?.key}`;
  }
  return COLUMN_BY_FIELD_PATH[path.join('.')] ?? String(field);
}

/** Builds the content of `row`, and adds an issue to `row` for each rule that it breaks. */
export function parseItemContent(
  row: ItemRow,
  { domainId, passage }: Pick<ItemContent, 'domainId' | 'passage'>,
): ItemContent {
  const correctKeys =
    row
      .getText('correctKeys')
      .toUpperCase()
      .match(/[^\s,;|]+/g) ?? [];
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
  for (const { path, message } of itemContentSchema.safeParse(content).error?.issues ?? []) {
    row.addIssue(getIssueColumn(path, content), `${message}.`);
  }
  return content;
}
