import { isWithinTolerance, parseNumericAnswer } from './index.ts';

describe('parseNumericAnswer', () => {
  it.each([
    ['1,500', 1500],
    ['1,234,567.5', 1234567.5],
    ['2,5', 2.5],
    ['0,125', 0.125],
    ['-5/2', -2.5],
    ['−3', -3],
    ['.5', 0.5],
    ['5.', 5],
    [' 12 ', 12],
    ['0', 0],
  ])('parses %j as %d', (text, expectedValue) => {
    expect(parseNumericAnswer(text)).toBe(expectedValue);
  });

  it.each(['', '-', '.', '1.2.3', '0x10', '1e3', '5mg', '1/0', '1/', '1/2/3', '1 1/2', 'Infinity'])(
    'rejects %j',
    text => {
      expect(parseNumericAnswer(text)).toBeNull();
    },
  );
});

describe('isWithinTolerance', () => {
  it.each([
    [2.4, true],
    [2.6, true],
    [2.39, false],
    [2.61, false],
  ])('grades %d against 2.5 ± 0.1 as %s', (answer, expectedResult) => {
    expect(isWithinTolerance(answer, 2.5, 0.1)).toBe(expectedResult);
  });

  it('rejects 0 for a key of one picofarad', () => {
    expect(isWithinTolerance(0, 1e-12, 0)).toBe(false);
  });
});
