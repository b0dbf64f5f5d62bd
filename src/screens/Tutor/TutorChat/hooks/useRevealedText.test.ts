import { truncateMarkdown } from './useRevealedText';

it.each([
  ['drops an unfinished word', 'Ang clue di', 'Ang clue'],
  ['closes unfinished bold text', 'Ito ay **calcium gluco', 'Ito ay **calcium**'],
  ['drops half of a bold marker', 'Ito ay *', 'Ito ay'],
  ['keeps finished bold text', 'Ang **calcium** ay ma', 'Ang **calcium** ay'],
])('truncateMarkdown %s', (_name, markdown, expectedText) => {
  expect(truncateMarkdown(markdown, markdown.length)).toBe(expectedText);
});
