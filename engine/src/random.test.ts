import { createSeededRandom, shuffleList } from './index.ts';

const list = Object.freeze([1, 2, 3, 4, 5, 6, 7, 8]);

it('shuffles identically for the same seed', () => {
  expect(shuffleList(list, createSeededRandom('a'))).toEqual(
    shuffleList(list, createSeededRandom('a')),
  );
});

it('shuffles differently for another seed', () => {
  expect(shuffleList(list, createSeededRandom('a'))).not.toEqual(
    shuffleList(list, createSeededRandom('b')),
  );
});

it('keeps every element', () => {
  expect(shuffleList(list, createSeededRandom('a')).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});
