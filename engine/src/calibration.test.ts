import { buildList } from '../test/builders.ts';
import { calibrateDifficulty } from './index.ts';

function buildResponses(count: number, correctCount: number, ability: number) {
  return buildList(count, index => ({ ability, isCorrect: index < correctCount }));
}

it('returns null below 30 responses', () => {
  expect(calibrateDifficulty(0, buildResponses(29, 10, 0))).toBeNull();
});

it('approaches the ability at which half of the answers are correct', () => {
  expect(calibrateDifficulty(-0.9, buildResponses(10_000, 5_000, 1))).toBeCloseTo(1);
});

it('shrinks a small sample toward the authored difficulty', () => {
  expect(calibrateDifficulty(-0.9, buildResponses(30, 15, 1))).toBeCloseTo(0.73);
});

it('stays within the difficulty limit when every answer is wrong', () => {
  expect(calibrateDifficulty(0, buildResponses(1_000, 0, 3))).toBeCloseTo(4);
});
