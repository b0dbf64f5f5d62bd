import Papa from 'papaparse';

import { findMaximumIndex, getElement } from '../../src/collections.ts';
import { computeSum } from '../../src/math.ts';
import { computeMedian } from '../median.ts';

const UTF16_BYTE_ORDER_MARK = [0xff, 0xfe];
const SEPARATOR_HINT_PATTERN = /^sep=.(?=\r?\n)/i;
const DELIMITERS = [',', ';', '\t'];
const DELIMITER_SAMPLE_ROW_COUNT = 10;
const MIN_HEADER_WIDTH_SHARE = 0.75;

/** A fault in the evaluated file or the arguments, reported without a stack trace. */
export class InputError extends Error {}

export interface TableRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  header: string[];
  rows: TableRow[];
}

function decodeText(bytes: Uint8Array): string {
  const isUtf16 = UTF16_BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte);
  const text = new TextDecoder(isUtf16 ? 'utf-16le' : 'utf-8').decode(bytes);
  if (text.includes('\0')) {
    throw new InputError('the file is binary; save it as CSV');
  }
  return text.replace(SEPARATOR_HINT_PATTERN, '');
}

/** Papa Parse's own detection is misled by title rows and decimal commas. */
function detectDelimiter(text: string): string {
  const columnCounts = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: DELIMITER_SAMPLE_ROW_COUNT });
    return computeSum(data.map(cells => cells.length));
  });
  return getElement(DELIMITERS, findMaximumIndex(columnCounts));
}

function countFilledCells(row: TableRow): number {
  return row.cells.filter(cell => cell !== '').length;
}

/** Returns the first row that is about as wide as a typical row; a title row is narrower. */
function findHeaderRow(rows: TableRow[]): TableRow {
  if (rows.length === 0) {
    throw new InputError('the file has no header row');
  }
  const cellCounts = rows.map(countFilledCells);
  const minimumCount = computeMedian(cellCounts) * MIN_HEADER_WIDTH_SHARE;
  return getElement(
    rows,
    cellCounts.findIndex(count => count >= minimumCount),
  );
}

/** Parses a CSV file as a spreadsheet saves it. Blank rows and title rows are skipped. */
export function parseTable(bytes: Uint8Array): Table {
  const text = decodeText(bytes);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: detectDelimiter(text) });
  const [error] = errors;
  if (error) {
    throw new InputError(`row ${(error.row ?? 0) + 1}: ${error.message}`);
  }

  const filledRows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cell => cell.trim()) }))
    .filter(row => countFilledCells(row) > 0);
  const headerRow = findHeaderRow(filledRows);
  const table = {
    header: headerRow.cells,
    rows: filledRows.filter(row => row.rowNumber > headerRow.rowNumber),
  };
  if (table.rows.length === 0) {
    throw new InputError('the file has no data rows');
  }

  for (const row of table.rows) {
    const extraIndex = row.cells.findIndex(
      (cell, index) => index >= table.header.length && cell !== '',
    );
    if (extraIndex >= 0) {
      throw createCellError({ table, row, columnIndex: extraIndex }, 'no value');
    }
  }
  return table;
}

export interface CellAddress {
  table: Table;
  row: TableRow;
  columnIndex: number;
}

export function createCellError(
  { table, row, columnIndex }: CellAddress,
  expected: string,
): InputError {
  const column = `column ${columnIndex + 1} (${table.header[columnIndex] ?? 'no header'})`;
  const cell = row.cells[columnIndex];
  const received = cell === undefined ? 'no cell' : JSON.stringify(cell);
  return new InputError(
    `row ${row.rowNumber}, ${column}: expected ${expected}, received ${received}`,
  );
}

/** Returns NaN for a blank or non-numeric cell. A comma is the decimal mark. */
export function parseNumberCell({ row, columnIndex }: CellAddress): number {
  const cell = row.cells[columnIndex];
  return cell ? Number(cell.replace(',', '.')) : NaN;
}
