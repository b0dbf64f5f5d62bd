import Papa from 'papaparse';
import writeXlsxFile, { type Cell as XlsxCell } from 'write-excel-file/node';
import type { OutputValue } from './sheet.ts';
import { ESCAPED_TEXT_PATTERN, UNSAFE_CSV_TEXT_PATTERN } from './text-escapes.ts';

const TEXT_FORMAT = '@';
const COLUMN_WIDTH_CHARACTERS = 24;

export type SpreadsheetFormat = 'csv' | 'xlsx';

function writeCsv(rows: OutputValue[][]): Buffer {
  // Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
  return Buffer.from(
    Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: UNSAFE_CSV_TEXT_PATTERN }),
  );
}

/** The text format stops Excel from converting what is later typed into the cell. */
function buildXlsxCell(value: OutputValue): XlsxCell {
  if (typeof value !== 'string') return value;
  const text = ESCAPED_TEXT_PATTERN.test(value) ? `'${value}` : value;
  return { type: String, value: text, format: TEXT_FORMAT };
}

export async function writeSpreadsheet(
  format: SpreadsheetFormat,
  header: readonly string[],
  rows: OutputValue[][],
): Promise<Buffer> {
  if (format === 'csv') return writeCsv([[...header], ...rows]);
  const headerCells = header.map((value): XlsxCell => ({ value, fontWeight: 'bold' }));
  return writeXlsxFile([headerCells, ...rows.map(row => row.map(buildXlsxCell))], {
    sheet: 'Questions',
    stickyRowsCount: 1,
    columns: header.map(() => ({ width: COLUMN_WIDTH_CHARACTERS })),
  }).toBuffer();
}
