import { isAnswerCleared, mergeTestAnswers } from './index.ts';

const earlierAnswer = { itemId: 'first', answer: ['A'], answeredAt: '2027-01-10T09:00:00Z' };
const laterAnswer = { itemId: 'first', answer: ['B'], answeredAt: '2027-01-10T10:00:00Z' };

it.each([
  { storedAnswer: earlierAnswer, uploadedAnswer: laterAnswer },
  { storedAnswer: laterAnswer, uploadedAnswer: earlierAnswer },
])(
  'keeps the later answer when $uploadedAnswer.answeredAt is uploaded',
  ({ storedAnswer, uploadedAnswer }) => {
    expect(mergeTestAnswers([storedAnswer], [uploadedAnswer])).toEqual([laterAnswer]);
  },
);

it('keeps a stored answer that the upload lacks', () => {
  expect(mergeTestAnswers([earlierAnswer], [])).toEqual([earlierAnswer]);
});

it.each([
  { answer: [], isCleared: true },
  { answer: ['A'], isCleared: false },
  { answer: 0, isCleared: false },
])('reports $isCleared for the answer $answer being cleared', ({ answer, isCleared }) => {
  expect(isAnswerCleared({ ...earlierAnswer, answer })).toBe(isCleared);
});
