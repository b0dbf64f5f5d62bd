import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseItemRows } from '../../src/editor/transfer/parse-item-rows.ts';
import { readItemTable } from '../../src/editor/transfer/read-item-table.ts';
import { ExamsRepository } from '../../src/exams/exams.repository.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildCsv, buildRow, buildSheetXml, buildWorkbook, STYLE } from './support.ts';

const server = await startTestServer();
const exams = await server.app.get(ExamsRepository).listExams();

const NUMERIC_CELLS = { choiceA: '', choiceB: '', correctKeys: '', tolerance: '0' };
const HEADER = 'externalId,exam,domain,stem,choiceA,choiceB,choiceC,correctKeys,rationale';
const ROW = 'q1,NURSING,A,Which?,One,Two,Three,A C,Because.';
const CLEAN_CSV = `${HEADER}\n${ROW}\n`;

async function parseFile(file: Buffer | string) {
  const { rows } = await readItemTable(Buffer.from(file));
  return parseItemRows(rows, exams).flatMap(batch => batch.inputs.map(input => input.content));
}

function parseWorkbookRow(cells: Record<string, string>) {
  return parseFile(buildWorkbook(buildSheetXml([buildRow(cells)])));
}

describe('a CSV file', () => {
  it.each([
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['Windows line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['a title row', `Questions, final, May\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['blank rows', `\n${HEADER}\n,,,\n\n${ROW}\n\n`],
    ['the heading "CORRECT Key"', CLEAN_CSV.replace('correctKeys', 'CORRECT Key')],
    ['keys as "a, c"', CLEAN_CSV.replace('A C', '"a, c"')],
    ['keys as "A and C"', CLEAN_CSV.replace('A C', 'A and C')],
    ['keys as "(a) & c."', CLEAN_CSV.replace('A C', '(a) & c.')],
    ['the heading "Correct answer"', CLEAN_CSV.replace('correctKeys', 'Correct answer')],
    ['a domain name', CLEAN_CSV.replace(',A,', ',domain a,')],
  ])('with %s gives the same items as the clean file', async (_title, file) => {
    expect(await parseFile(file)).toEqual(await parseFile(CLEAN_CSV));
  });

  it.each(['At 08:00, give 1:1000; "stat"\nNext?', '0.50', '1/2', 'Niño, 5 µg', "'Tis"])(
    'preserves %j',
    async text => {
      const [content] = await parseFile(buildCsv(buildRow({ choiceA: text })));

      expect(content?.choices[0]?.text).toBe(text);
    },
  );

  it.each([
    ['2,5', 2.5],
    ['1,500.5', 1500.5],
    ['1 250,5', 1250.5],
    ['1.250,75', 1250.75],
    ['1.250,125', 1250.125],
    ['1.125', 1.125],
    ['-5/2', -2.5],
    ['1E-05', 0.00001],
    ['0', 0],
  ])('reads the answer %s as %d', async (numericAnswer, expectedValue) => {
    const file = buildCsv(buildRow({ ...NUMERIC_CELLS, numericAnswer }));

    expect(await parseFile(file)).toMatchObject([
      { type: 'numeric', numericAnswer: expectedValue },
    ]);
  });

  it('reads 1,125 as a decimal beside other decimal commas', async () => {
    const file = buildCsv(buildRow({ ...NUMERIC_CELLS, numericAnswer: '1,125', tolerance: '0,5' }));

    expect(await parseFile(file)).toMatchObject([{ numericAnswer: 1.125 }]);
  });

  it.each(['±0.5', '+/- 0.5'])('reads the tolerance %s as 0.5', async tolerance => {
    const file = buildCsv(buildRow({ ...NUMERIC_CELLS, numericAnswer: '3', tolerance }));

    expect(await parseFile(file)).toMatchObject([{ tolerance: 0.5 }]);
  });

  it('says that a column is missing when its heading is unknown', async () => {
    await expect(parseFile(CLEAN_CSV.replace('correctKeys', 'Sagot'))).rejects.toMatchObject({
      issues: [{ path: '2.Correct choices', message: expect.stringContaining('has no column') }],
    });
  });

  it('shares a passage between rows with its passageId', async () => {
    const file = buildCsv(
      buildRow({ passageId: 'p1', passageText: 'Once.' }),
      buildRow({ passageId: 'p1' }),
    );

    const [, content] = await parseFile(file);

    expect(content?.passage).toEqual({ id: 'p1', title: '', text: 'Once.' });
  });

  it.each([
    [{ exam: 'BAR' }, 'exam', `"BAR" can't be used here. Enter one of`],
    [{ domain: 'Z' }, 'domain', 'Enter one of A, B, C.'],
    [{ externalId: '' }, 'externalId', 'This cell is empty. Enter an ID'],
    [{ type: 'essay' }, 'type', 'Enter single, multi or numeric.'],
    [{ stem: '' }, 'stem', 'Write the question.'],
    [{ stem: 'x'.repeat(4_001) }, 'stem', 'This is over 4,000 characters.'],
    [{ stem: 'A\0B' }, 'stem', 'a hidden character'],
    [{ stem: '#NAME?' }, 'stem', 'a formula that failed'],
    [{ rationale: '' }, 'rationale', 'Explain why the answer is right.'],
    [{ correctKeys: 'E' }, 'correctKeys', "not one of the question's choices"],
    [{ correctKeys: '' }, 'correctKeys', 'the letter of the one correct choice'],
    [{ correctKeys: 'A, A' }, 'correctKeys', 'A letter appears twice.'],
    [{ type: 'multi', correctKeys: '' }, 'correctKeys', 'the letter of every correct choice'],
    [{ choiceB: '' }, 'choiceB', 'needs 2 to 8 choices'],
    [{ choiceB: 'Calcium' }, 'choiceB', 'the same as an earlier choice'],
    [{ choiceB: '2-Jan' }, 'choiceB', 'turned this into a date'],
    [{ explanationB: 'x'.repeat(1_001) }, 'explanationB', 'over 1,000 characters'],
    [{ explanationD: 'No such choice.' }, 'Choice D', 'an explanation but no text'],
    [{ difficulty: 'tough' }, 'difficulty', 'Enter easy, medium, hard or a number.'],
    [{ difficulty: '5' }, 'difficulty', 'from -4 to 4'],
    [{ passageId: 'p1' }, 'Passage text', 'No row has the text of this passage.'],
    [{ passageId: 'p'.repeat(121), passageText: 'Once.' }, 'passageId', 'up to 120 characters'],
    [{ ...NUMERIC_CELLS, type: 'numeric' }, 'Correct value', 'needs its correct value'],
    [{ ...NUMERIC_CELLS, numericAnswer: '1', tolerance: '' }, 'tolerance', '0 for an exact answer'],
    [{ ...NUMERIC_CELLS, numericAnswer: '1', choiceB: 'One' }, 'choiceB', 'has no choices'],
    [
      { ...NUMERIC_CELLS, numericAnswer: '2.500', tolerance: '0,5' },
      'numericAnswer',
      '2500 or 2,500',
    ],
    [{ ...NUMERIC_CELLS, numericAnswer: '1,500' }, 'numericAnswer', '1500 or 1.500'],
    [{ ...NUMERIC_CELLS, numericAnswer: '50%' }, 'numericAnswer', 'without a unit or % sign'],
  ])(
    'with invalid cells %# is refused with the row, column and cause',
    async (cells, heading, cause) => {
      await expect(parseFile(`Title\n${buildCsv(buildRow(cells))}`)).rejects.toMatchObject({
        issues: [{ path: `3.${heading}`, message: expect.stringContaining(cause) }],
      });
    },
  );

  it('is refused when only a tolerance such as ±1,000 suggests a decimal comma', async () => {
    const cells = { ...NUMERIC_CELLS, numericAnswer: '25,000', tolerance: '±1,000' };

    await expect(parseFile(buildCsv(buildRow(cells)))).rejects.toMatchObject({
      issues: [{ path: '2.numericAnswer' }, { path: '2.tolerance' }],
    });
  });

  it.each([
    ['a repeated externalId', `${CLEAN_CSV}${ROW}`, '3.externalId'],
    ['a cell beyond the header', `${HEADER}\n${ROW}, and more`, '2.Column J'],
    ['a cell beyond column Z', `${HEADER}\n${ROW}${','.repeat(19)}more`, '2.Column AB'],
    ['a missing column', CLEAN_CSV.replace('stem', 'text'), '1.Question'],
    ['a repeated column', CLEAN_CSV.replace('choiceC', 'choiceB'), '1.Choice B'],
  ])('with %s is refused', async (_title, file, path) => {
    await expect(parseFile(file)).rejects.toMatchObject({ issues: [{ path }] });
  });

  it.each([
    ['UTF-8', Buffer.from(CLEAN_CSV.replace('One', 'Niño'), 'latin1')],
    ['no header row', ''],
    ['no questions', HEADER],
    ['Row 2 has an unmatched quotation mark', CLEAN_CSV.replace('One', '"One')],
    ['over 20,000 rows', HEADER + `\n${ROW}`.repeat(20_001)],
  ])('is refused with the cause "%s"', async (cause, file) => {
    await expect(parseFile(file)).rejects.toThrow(cause);
  });
});

describe('an XLSX file', () => {
  it.each([
    ['0.50', `<c s="${STYLE.twoDecimals}"><v>0.5</v></c>`],
    ['50%', `<c s="${STYLE.percent}"><v>0.5</v></c>`],
    ['1/2', `<c s="${STYLE.fraction}"><v>0.5</v></c>`],
    ['₱1,500.00', `<c s="${STYLE.peso}"><v>1500</v></c>`],
    ['0.3', '<c><f>0.1+0.2</f><v>0.30000000000000004</v></c>'],
    ['TRUE', '<c t="b"><v>1</v></c>'],
    ['One\nTwo', 'One_x000D_\nTwo'],
  ])('keeps a choice that is displayed as %j', async (expectedText, choiceA) => {
    const [content] = await parseWorkbookRow({ choiceA });

    expect(content?.choices[0]?.text).toBe(expectedText);
  });

  it('reads an answer without the rounding of its format', async () => {
    const numericAnswer = `<c s="${STYLE.twoDecimals}"><v>0.125</v></c>`;

    expect(await parseWorkbookRow({ ...NUMERIC_CELLS, numericAnswer })).toMatchObject([
      { numericAnswer: 0.125 },
    ]);
  });

  it.each([
    ['1/2 turned into a date', { choiceA: `<c s="${STYLE.date}"><v>46024</v></c>` }, '2.choiceA'],
    ['1:2 turned into a time', { choiceA: `<c s="${STYLE.time}"><v>0.043</v></c>` }, '2.choiceA'],
    ['a failed formula', { stem: '<c t="e"><v>#NAME?</v></c>' }, '2.stem'],
    [
      'a percentage as the answer',
      { ...NUMERIC_CELLS, numericAnswer: `<c s="${STYLE.percent}"><v>0.5</v></c>` },
      '2.numericAnswer',
    ],
  ])('with %s is refused', async (_title, cells, path) => {
    await expect(parseWorkbookRow(cells)).rejects.toMatchObject({ issues: [{ path }] });
  });

  it('applies a merged cell to each of its rows', async () => {
    const rows = [buildRow({ domain: 'B' }), buildRow({ domain: '' })];
    const file = buildWorkbook(
      buildSheetXml(rows, '<mergeCells><mergeCell ref="C2:C3"/></mergeCells>'),
    );

    expect(await parseFile(file)).toMatchObject([
      { domainId: 'nursing-b' },
      { domainId: 'nursing-b' },
    ]);
  });

  it('skips a sheet of notes', async () => {
    const file = buildWorkbook(buildSheetXml([{ Notes: 'Read me' }]), buildSheetXml([buildRow()]));

    expect(await parseFile(file)).toHaveLength(1);
  });

  it('is refused with questions on two sheets', async () => {
    const file = buildWorkbook(buildSheetXml([buildRow()]), buildSheetXml([buildRow()]));

    await expect(parseFile(file)).rejects.toThrow('More than one sheet');
  });

  it('is told from another ZIP archive, such as an OpenDocument file', async () => {
    const file = Buffer.from(zipSync({ 'content.xml': strToU8('<document/>') }));

    await expect(parseFile(file)).rejects.toThrow('Save it as "Excel Workbook (.xlsx)"');
  });

  it('is refused when it expands past 90 MB', async () => {
    const file = buildWorkbook(' '.repeat(91 * 1024 * 1024));

    await expect(parseFile(file)).rejects.toHaveProperty('code', 'payload_too_large');
  });

  it('is refused when it understates its expanded size', async () => {
    const file = buildWorkbook(buildSheetXml([buildRow()]));
    const lastEntrySizeOffset = file.lastIndexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(10, lastEntrySizeOffset);

    await expect(parseFile(file)).rejects.toThrow('damaged');
  });
});
