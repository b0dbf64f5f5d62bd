import { buildAnswerKey } from '../test/builders.ts';
import { computeGuessRate, gradeAnswer, isAnswerValid } from './index.ts';

const singleKey = buildAnswerKey();
const multiKey = buildAnswerKey({ type: 'multi', correctKeys: ['A', 'C'] });
const numericKey = buildAnswerKey({
  type: 'numeric',
  choices: [],
  correctKeys: [],
  numericAnswer: 0,
  tolerance: 0.5,
});

it.each([
  { key: singleKey, answer: ['A'], isCorrect: true },
  { key: singleKey, answer: ['B'], isCorrect: false },
  { key: multiKey, answer: ['C', 'A'], isCorrect: true },
  { key: multiKey, answer: ['A'], isCorrect: false },
  { key: multiKey, answer: ['A', 'B', 'C'], isCorrect: false },
  { key: numericKey, answer: -0.5, isCorrect: true },
  { key: numericKey, answer: 0.6, isCorrect: false },
])('grades $answer on a $key.type item as $isCorrect', ({ key, answer, isCorrect }) => {
  expect(gradeAnswer(key, answer)).toBe(isCorrect);
});

it.each([
  { key: singleKey, answer: [] },
  { key: singleKey, answer: ['Z'] },
  { key: singleKey, answer: ['A', 'B'] },
  { key: singleKey, answer: 1 },
  { key: multiKey, answer: ['A', 'A'] },
  { key: numericKey, answer: ['A'] },
  { key: numericKey, answer: NaN },
])('treats $answer on a $key.type item as invalid', ({ key, answer }) => {
  expect(isAnswerValid(key, answer)).toBe(false);
});

it('treats a wrong choice as valid', () => {
  expect(isAnswerValid(singleKey, ['B'])).toBe(true);
});

it.each([
  { key: singleKey, expectedRate: 0.25 },
  { key: multiKey, expectedRate: 0 },
  { key: numericKey, expectedRate: 0 },
])('gives a $key.type item a guess rate of $expectedRate', ({ key, expectedRate }) => {
  expect(computeGuessRate(key)).toBe(expectedRate);
});
