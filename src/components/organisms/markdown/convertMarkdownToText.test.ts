import { convertMarkdownToText } from './convertMarkdownToText';

it.each([
  ['Which action is **first**?', 'Which action is first?'],
  ['Fill in the _____ if x < 2 & y > 1.', 'Fill in the _____ if x < 2 & y > 1.'],
  ['Signs:\n\n- *Fever*\n- Rash', 'Signs: Fever Rash'],
  ['Labs:\n\n| Test | Value |\n|---|---|\n| K | 6 |\n\nWhat next?', 'Labs: What next?'],
])('converts %j to %j', (markdown, expectedText) => {
  expect(convertMarkdownToText(markdown)).toBe(expectedText);
});
