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

const COLUMN_BY_NAME = new Map<string, Column>([
  ...COLUMNS.map(column => [normalizeName(column), column] as const),
  ...CHOICE_KEYS.map(key => [normalizeName(`option${key}`), `choice${key}`] as const),
  ['questionid', 'externalId'],
  ['examcode', 'exam'],
  ['domaincode', 'domain'],
  ['subject', 'domain'],
  ['question', 'stem'],
  ['correctkey', 'correctKeys'],
  ['passage', 'passageText'],
]);

export function findColumn(heading: string): Column | undefined {
  return COLUMN_BY_NAME.get(normalizeName(heading));
}
