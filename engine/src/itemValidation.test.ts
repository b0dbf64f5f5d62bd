import { buildList } from '../test/builders.ts';
import { type ItemContent, validateItemContent } from './index.ts';

const firstChoice = { key: 'A', text: 'Four' };
const singleItem: ItemContent = {
  type: 'single',
  stem: 'What is 2 + 2?',
  choices: [firstChoice, { key: 'B', text: 'Five' }],
  correctKeys: ['A'],
  numericAnswer: null,
  tolerance: null,
  rationale: 'Two and two make four.',
};
const numericItem: ItemContent = {
  ...singleItem,
  type: 'numeric',
  choices: [],
  correctKeys: [],
  numericAnswer: 0,
  tolerance: 0,
};

function listIssues(overrides: Partial<ItemContent>) {
  return validateItemContent({ ...singleItem, ...overrides }).map(
    ({ path, code }) => `${path.join('.')}: ${code}`,
  );
}

it.each<[string, Partial<ItemContent>]>([
  ['a single-choice item', {}],
  ['a multiple-select item', { type: 'multi', correctKeys: ['A', 'B'] }],
  ['a numeric answer of 0 with tolerance 0', numericItem],
  ['a passage of 6,000 characters', { passage: { title: '', text: 'x'.repeat(6_000) } }],
])('accepts %s', (_, overrides) => {
  expect(listIssues(overrides)).toEqual([]);
});

it.each<[string, Partial<ItemContent>]>([
  ['stem: required', { stem: '  ' }],
  ['stem: too_long', { stem: 'x'.repeat(4_001) }],
  ['rationale: required', { rationale: '' }],
  ['choices: too_few_choices', { choices: [firstChoice] }],
  ['choices: too_many_choices', { choices: buildList(9, () => firstChoice) }],
  ['choices.1.key: duplicate_key', { choices: [firstChoice, firstChoice] }],
  ['choices.1.text: required', { choices: [firstChoice, { key: 'B', text: '' }] }],
  ['correctKeys: key_not_among_choices', { correctKeys: ['E'] }],
  ['correctKeys: exactly_one_key_required', { correctKeys: ['A', 'B'] }],
  ['correctKeys: key_required', { type: 'multi', correctKeys: [] }],
  ['correctKeys: duplicate_key', { type: 'multi', correctKeys: ['A', 'A'] }],
  ['numericAnswer: required', { ...numericItem, numericAnswer: Infinity }],
  ['tolerance: required', { ...numericItem, tolerance: null }],
  ['tolerance: out_of_range', { ...numericItem, tolerance: -1 }],
  ['choices: choices_not_allowed', { ...numericItem, choices: [firstChoice] }],
  ['difficulty: out_of_range', { difficulty: NaN }],
  ['passage.text: too_long', { passage: { title: '', text: 'x'.repeat(6_001) } }],
])('reports %s', (expectedIssue, overrides) => {
  expect(listIssues(overrides)).toEqual([expectedIssue]);
});
