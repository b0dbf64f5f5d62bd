import { buildAttempt, buildItem, buildProgress } from '../test/builders.ts';
import { matchCustomSetItems } from './index.ts';

const bank = [
  buildItem({ id: 'correct' }),
  buildItem({ id: 'wrong' }),
  buildItem({ id: 'new', isFlashcardEligible: false }),
  buildItem({ id: 'otherDomain', domainId: 'd1' }),
];
const { seenItems } = buildProgress([
  buildAttempt({ itemId: 'correct' }),
  buildAttempt({ itemId: 'wrong', isCorrect: false }),
]);
const input = {
  bank,
  seenItems,
  bookmarkedItemIds: ['correct', 'otherDomain', 'retired'],
  domainIds: ['d0'],
};

it.each([
  ['all', 'questions', ['correct', 'wrong', 'new']],
  ['unseen', 'questions', ['new']],
  ['missed', 'questions', ['wrong']],
  ['bookmarked', 'questions', ['correct']],
  ['all', 'flashcards', ['correct', 'wrong']],
] as const)('matches source %s in mode %s to %j', (source, mode, expectedIds) => {
  expect(matchCustomSetItems({ ...input, source, mode }).map(item => item.id)).toEqual(expectedIds);
});
