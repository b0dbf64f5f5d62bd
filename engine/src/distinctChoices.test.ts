import { validateDistinctChoices } from './index.ts';

function validateTexts(...texts: string[]) {
  return validateDistinctChoices({
    choices: texts.map((text, index) => ({ key: String(index), text })),
  });
}

it.each([
  ['equal text', 'Calcium', 'Calcium'],
  ['spacing', '5 mg', ' 5\u00a0 mg'],
  ['a zero-width space', 'Calcium', 'Cal\u200bcium'],
  ['a combining accent', 'Niño', 'Nin\u0303o'],
  ['curly quotes', `"It's"`, '“It’s”'],
  ['a minus sign', '-5', '\u22125'],
  ['a micro sign', '5 \u00b5g', '5 \u03bcg'],
])('reports the later of two choices with %s', (_, firstText, secondText) => {
  expect(validateTexts(firstText, 'Other', secondText)).toEqual([
    { path: ['choices', 2, 'text'], code: 'duplicate_choice' },
  ]);
});

it.each([
  ['Aa', 'aa'],
  ['its', "it's"],
  ['However, we', 'However; we'],
  ['x²', 'x2'],
  ['0.5', '0.50'],
  ['**re**cord', 're**cord**'],
  ['', ''],
])('does not report %j beside %j', (firstText, secondText) => {
  expect(validateTexts(firstText, secondText)).toEqual([]);
});
