import { findEncodingIssues } from '../../common/validation.pipes.ts';
import {
  createCellIssuesError,
  createFileError,
  createRowCountError,
} from '../spreadsheets/file-errors.ts';
import { HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_ROW_COUNT } from '../spreadsheets/limits.ts';
import { readCsv } from '../spreadsheets/read-csv.ts';
import type { Cell, SheetRow } from '../spreadsheets/sheet.ts';
import { readXlsx } from '../spreadsheets/xlsx/read-xlsx.ts';
import { type Column, findColumn, NUMBER_COLUMNS, REQUIRED_COLUMNS } from './columns.ts';
import { ItemRow } from './item-row.ts';
import { type DecimalMark, findDecimalMark } from './number-text.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MIN_HEADER_COLUMN_COUNT = 3;

/** Null marks a column whose heading is unknown. */
type ColumnByIndex = Map<number, Column | null>;

export interface ItemTable {
  rows: ItemRow[];
  ignoredColumns: string[];
}

function isHeader({ cells }: SheetRow): boolean {
  return (
    [...cells.values()].filter(cell => findColumn(cell.text)).length >= MIN_HEADER_COLUMN_COUNT
  );
}

/** Returns the header and the rows below it, from the one sheet that has a header. */
function findTable(sheets: SheetRow[][]): { header: SheetRow; dataRows: SheetRow[] } {
  const [table, secondTable] = sheets.flatMap(rows => {
    const header = rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(isHeader);
    return header ? { header, dataRows: rows.slice(rows.indexOf(header) + 1) } : [];
  });
  if (!table) {
    throw createFileError(
      `The file has no header row. It needs the columns ${REQUIRED_COLUMNS.join(', ')}, as in the template.`,
    );
  }
  if (secondTable) {
    throw createFileError(
      'More than one sheet has questions. Move them to one sheet, or hide the other sheets.',
    );
  }
  return table;
}

function parseHeader({ rowNumber, cells }: SheetRow): ColumnByIndex {
  const columnByIndex: ColumnByIndex = new Map();
  const header = new ItemRow(rowNumber);
  for (const [columnIndex, cell] of cells) {
    const column = findColumn(cell.text) ?? null;
    columnByIndex.set(columnIndex, column);
    if (column === null) continue;
    if (header.cells.has(column)) header.addIssue(column, 'This column appears twice.');
    header.cells.set(column, cell);
  }
  for (const column of REQUIRED_COLUMNS) {
    if (!header.cells.has(column)) header.addIssue(column, 'This column is missing.');
  }
  if (header.issues.length > 0) throw createCellIssuesError(header.issues);
  return columnByIndex;
}

function describeUnreadableCell({ text, conversion }: Cell): string | undefined {
  if (conversion === 'date') {
    return `The spreadsheet turned this into a date or time (${text}). Format the cell as Text and type it again.`;
  }
  if (conversion === 'error') {
    return `This cell holds a formula that failed (${text}). Format the cell as Text and type it again.`;
  }
  return findEncodingIssues(text)[0]?.message;
}

/** Lists the numbers that are stored as text, and so were written in the file's locale. */
function listNumberTexts(dataRows: SheetRow[], columnByIndex: ColumnByIndex): string[] {
  return [...columnByIndex]
    .filter(([, column]) => column !== null && NUMBER_COLUMNS.includes(column))
    .flatMap(([columnIndex]) => dataRows.flatMap(row => row.cells.get(columnIndex) ?? []))
    .filter(cell => cell.number === undefined)
    .map(cell => cell.text);
}

function buildItemRow(
  { rowNumber, cells }: SheetRow,
  columnByIndex: ColumnByIndex,
  decimalMark: DecimalMark,
): ItemRow {
  const row = new ItemRow(rowNumber, decimalMark);
  for (const [columnIndex, cell] of cells) {
    const column = columnByIndex.get(columnIndex);
    if (column === undefined) {
      row.addIssue(
        `column ${columnIndex + 1}`,
        'This cell has no column heading. In a CSV file, check the quotation marks of the row.',
      );
    }
    if (!column) continue;
    const message = describeUnreadableCell(cell);
    if (message) row.addIssue(column, message);
    row.cells.set(column, cell);
  }
  return row;
}

/** The content decides the format, because an Android document may come without a name. */
export async function readItemTable(bytes: Buffer): Promise<ItemTable> {
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const { header, dataRows } = findTable(
    isWorkbook ? await readXlsx(bytes) : [readCsv(bytes, isHeader)],
  );
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw createRowCountError();
  const columnByIndex = parseHeader(header);
  if (dataRows.length === 0)
    throw createFileError('The file has no questions below its header row.');

  const decimalMark = findDecimalMark(listNumberTexts(dataRows, columnByIndex));
  const headings = [...header.cells.values()].map(cell => cell.text);
  return {
    rows: dataRows.map(row => buildItemRow(row, columnByIndex, decimalMark)),
    ignoredColumns: headings.filter(heading => !findColumn(heading)),
  };
}
