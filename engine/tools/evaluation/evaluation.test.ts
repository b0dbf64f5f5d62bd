import { createSeededRandom } from '../../src/index.ts';
import { buildList } from '../../test/builders.ts';
import { parseExamResponses } from './examResponses.ts';
import { evaluateForecast } from './forecastEvaluation.ts';
import { evaluateRecall } from './recallEvaluation.ts';
import { parseReviewLog } from './reviewLog.ts';
import { parseTable } from './table.ts';

describe('a response file', () => {
  const random = createSeededRandom('responses');
  const header = ['MATH_ALG', 'READ'].flatMap(domain =>
    buildList(10, index => `${domain}_${index}`),
  );
  const rows = buildList(40, index => header.map(() => Number(random() < index / 40)).join(','));
  const csv = [header.join(','), ...rows].join('\n');

  function parseResponses(text: string, encoding: BufferEncoding = 'utf8') {
    return parseExamResponses(parseTable(Buffer.from(text, encoding)));
  }

  it('takes the domains from the column prefixes', () => {
    expect(new Set(parseResponses(csv).itemDomains)).toEqual(new Set(['MATH_ALG', 'READ']));
  });

  it.each([
    ['a byte-order mark and CRLF', `\ufeff${csv.replaceAll('\n', '\r\n')}\r\n`],
    ['semicolons and a separator hint', `sep=;\n${csv.replaceAll(',', ';')}`],
    ['a title row and blank rows', `Results 2026,,\n\n${csv}\n,,,\n`],
    ['a title row with several cells', `Results,2026\n${csv}`],
    ['quoted cells', csv.replace(/\w+/g, '"$&"')],
    ['a trailing empty column', csv.replace(/$/gm, ',')],
    ['an id column', `Candidate ID,${csv.replaceAll('\n', '\nc7,')}`],
    ['TRUE and FALSE', csv.replace(/\b1\b/g, 'TRUE').replace(/\b0\b/g, 'FALSE')],
  ])('is read the same with %s', (_, text) => {
    expect(parseResponses(text)).toEqual(parseResponses(csv));
  });

  it('is read the same as tab-separated UTF-16', () => {
    expect(parseResponses(`\ufeff${csv.replaceAll(',', '\t')}`, 'utf16le')).toEqual(
      parseResponses(csv),
    );
  });

  it.each([
    ['row 42, column 2 (MATH_ALG_1): expected 0 or 1, received "x"', `${csv}\n1,x`],
    ['row 42, column 3 (MATH_ALG_2): expected 0 or 1, received no cell', `${csv}\n1,0`],
    ['row 41, column 21 (no header): expected no value, received "1"', `${csv},1`],
    ['the file has no header row', ''],
    ['the file has no data rows', header.join(',')],
    ['the header row must name the items', rows.join('\n')],
    ['the file is binary', 'PK\0\0'],
  ])('is rejected with: %s', (expectedMessage, text) => {
    expect(() => parseResponses(text)).toThrow(expectedMessage);
  });

  it('is evaluated on a smaller sample when the exam is short', () => {
    expect(evaluateForecast(parseResponses(csv), null).sampleCount).toBe(8);
  });

  it('is predicted better than by the mean score, whose error is about 0.3', () => {
    expect(evaluateForecast(parseResponses(csv), null).diagnostic.forecast.rmse).toBeLessThan(0.25);
  });
});

describe('a review log', () => {
  function parseReviews(text: string) {
    return parseReviewLog(parseTable(Buffer.from(text)));
  }

  it('is read with reordered columns, unsorted rows and decimal commas', () => {
    expect(parseReviews('Rating;Card ID;Time days\n1;7;2,5\n3;7;0,5')).toEqual(
      parseReviews('card_id,time_days,rating\n7,0.5,3\n7,2.5,1'),
    );
  });

  it.each([
    ['row 2, column 3 (rating): expected 1, 2, 3 or 4', 'card_id,time_days,rating\n7,0.5,5'],
    ['row 2, column 2 (time_days): expected days', 'card_id,time_days,rating\n7,,3'],
    ['the header row has no rating column', 'card_id,time_days\n7,0.5'],
  ])('is rejected with: %s', (expectedMessage, text) => {
    expect(() => parseReviews(text)).toThrow(expectedMessage);
  });

  it("is scored on each card's first review of a later day", () => {
    const events = parseReviews('card_id,time_days,rating\n7,0,3\n7,75,3\n7,75.1,1');

    expect(evaluateRecall(events)).toMatchObject({
      predictionCount: 1,
      fittedLogLoss: expect.closeTo(1.017, 3),
    });
  });
});
