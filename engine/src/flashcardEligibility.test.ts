import { isFlashcardEligible } from './index.ts';

it.each([
  'What does the Rizal Law require?',
  'A client has torsades de pointes. Which drug should the nurse prepare?',
  'A tank, which holds 90 liters, drains in 3 hours. What is the hourly rate?',
  'Bukas ang palad ni Aling Nita. Ano ang katangian niya?',
])('accepts %j', stem => {
  expect(isFlashcardEligible({ type: 'single', stem, passageId: null })).toBe(true);
});

it.each([
  'Which of the following is a noble gas?',
  'Which client should the nurse see first?',
  'Which fraction is greater than 0.5?',
  'All are signs of shock EXCEPT:',
  'Choose the correctly spelled word.',
  'Alin ang wastong baybay?',
  'Aling pangungusap ang wasto?',
])('rejects %j', stem => {
  expect(isFlashcardEligible({ type: 'single', stem, passageId: null })).toBe(false);
});

it.each([
  { type: 'numeric', passageId: null, isEligible: true },
  { type: 'multi', passageId: null, isEligible: false },
  { type: 'single', passageId: 'passage', isEligible: false },
] as const)(
  'returns $isEligible for type $type with passage $passageId',
  ({ isEligible, ...item }) => {
    expect(isFlashcardEligible({ ...item, stem: 'What is the result?' })).toBe(isEligible);
  },
);
