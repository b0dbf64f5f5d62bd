export const CHOICE_KEYS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'] as const;

/** In the order of an exported file. `status` is exported for reference and never imported. */
export const COLUMNS = [
  'externalId',
  'exam',
  'domain',
  'type',
  'stem',
  ...CHOICE_KEYS.map(key => `choice${key}` as const),
  'correctKeys',
  'numericAnswer',
  'tolerance',
  'unit',
  'rationale',
  ...CHOICE_KEYS.map(key => `explanation${key}` as const),
  'topic',
  'difficulty',
  'passageId',
  'passageTitle',
  'passageText',
  'status',
] as const;
export type Column = (typeof COLUMNS)[number];

export const REQUIRED_COLUMNS: Column[] = ['externalId', 'exam', 'domain', 'stem', 'rationale'];

export const NUMBER_COLUMNS: Column[] = ['numericAnswer', 'tolerance', 'difficulty'];

/** Makes `Correct Keys`, `correct_keys` and `correctKeys` equal. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^\p{Letter}\p{Number}]/gu, '');
}

/** The item form's labels, for the columns whose own name is not one. */
const HEADING_BY_COLUMN: Partial<Record<Column, string>> = {
  externalId: 'Question ID',
  domain: 'Subject',
  stem: 'Question',
  correctKeys: 'Correct choices',
  numericAnswer: 'Correct value',
  passageId: 'Passage ID',
  passageTitle: 'Passage title',
  passageText: 'Passage text',
};

/** Returns the heading of `column` in an exported file, such as `Choice A` for `choiceA`. */
export function getHeading(column: Column): string {
  return (
    HEADING_BY_COLUMN[column] ??
    column.charAt(0).toUpperCase() + column.slice(1).replace(/[A-Z]$/, ' $&')
  );
}

const COLUMN_BY_NAME = new Map<string, Column>([
  ...COLUMNS.map(column => [normalizeName(column), column] as const),
  ...COLUMNS.map(column => [normalizeName(getHeading(column)), column] as const),
  ...CHOICE_KEYS.map(key => [normalizeName(`option${key}`), `choice${key}`] as const),
  ['examcode', 'exam'],
  ['domaincode', 'domain'],
  ['correctkey', 'correctKeys'],
  ['correctchoice', 'correctKeys'],
  ['correctanswer', 'correctKeys'],
  ['answerkey', 'correctKeys'],
  ['passage', 'passageText'],
]);

export function findColumn(heading: string): Column | undefined {
  return COLUMN_BY_NAME.get(normalizeName(heading));
}
