import { findEncodingIssues } from '../../common/validation.pipes.ts';
import { formatColumnLetters } from '../spreadsheets/cell-address.ts';
import {
  createCellIssuesError,
  createFileError,
  createRowCountError,
} from '../spreadsheets/file-errors.ts';
import { HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_ROW_COUNT } from '../spreadsheets/limits.ts';
import { readCsv } from '../spreadsheets/read-csv.ts';
import type { Cell, SheetRow } from '../spreadsheets/sheet.ts';
import { readXlsx } from '../spreadsheets/xlsx/read-xlsx.ts';
import {
  type Column,
  findColumn,
  getHeading,
  NUMBER_COLUMNS,
  REQUIRED_COLUMNS,
} from './columns.ts';
import { ItemRow } from './item-row.ts';
import { type DecimalMark, findDecimalMark } from './number-text.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MIN_HEADER_COLUMN_COUNT = 3;

/** Null marks a column whose heading is unknown. */
type ColumnByIndex = Map<number, Column | null>;

interface Header {
  row: ItemRow;
  columnByIndex: ColumnByIndex;
}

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
function findTable(sheets: SheetRow[][]): { headerRow: SheetRow; dataRows: SheetRow[] } {
  const [table, secondTable] = sheets.flatMap(rows => {
    const headerRow = rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(isHeader);
    return headerRow ? { headerRow, dataRows: rows.slice(rows.indexOf(headerRow) + 1) } : [];
  });
  if (!table) {
    throw createFileError(
      `The file has no header row. It needs the columns ${REQUIRED_COLUMNS.map(getHeading).join(', ')}, as in the template.`,
    );
  }
  if (secondTable) {
    throw createFileError(
      'More than one sheet has questions. Move them to one sheet, or hide the other sheets.',
    );
  }
  return table;
}

function parseHeader({ rowNumber, cells }: SheetRow): Header {
  const columnByIndex: ColumnByIndex = new Map();
  const header = new ItemRow(rowNumber);
  for (const [columnIndex, cell] of cells) {
    const column = findColumn(cell.text) ?? null;
    columnByIndex.set(columnIndex, column);
    if (column === null) continue;
    if (header.cells.has(column))
      header.addIssue(column, 'The file has this column twice. Remove one.');
    header.cells.set(column, cell);
  }
  for (const column of REQUIRED_COLUMNS) {
    if (!header.cells.has(column))
      header.addIssue(column, 'The file has no such column. Add it, as in the template.');
  }
  if (header.issues.length > 0) throw createCellIssuesError(header.issues);
  return { row: header, columnByIndex };
}

function describeUnreadableCell({ text, conversion }: Cell): string | undefined {
  if (conversion === 'date') {
    return `The spreadsheet turned this into a date or time (${text}). Format the cell as Text and type it again.`;
  }
  if (conversion === 'error') {
    return `This cell holds a formula that failed (${text}). Format the cell as Text and type it again.`;
  }
  if (findEncodingIssues(text).length > 0) {
    return "This cell has a hidden character that can't be saved. Type it again.";
  }
  return undefined;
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
  header: Header,
  decimalMark: DecimalMark,
): ItemRow {
  const row = new ItemRow(rowNumber, header.row, decimalMark);
  for (const [columnIndex, cell] of cells) {
    const column = header.columnByIndex.get(columnIndex);
    if (column === undefined) {
      row.issues.push({
        rowNumber,
        heading: `Column ${formatColumnLetters(columnIndex)}`,
        message:
          'This cell has no column heading. In a CSV file, check the quotation marks of the row.',
      });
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
  const { headerRow, dataRows } = findTable(
    isWorkbook ? await readXlsx(bytes) : [readCsv(bytes, isHeader)],
  );
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw createRowCountError();
  const header = parseHeader(headerRow);
  if (dataRows.length === 0)
    throw createFileError('The file has no questions below its header row.');

  const decimalMark = findDecimalMark(listNumberTexts(dataRows, header.columnByIndex));
  const headings = [...headerRow.cells.values()].map(cell => cell.text);
  return {
    rows: dataRows.map(row => buildItemRow(row, header, decimalMark)),
    ignoredColumns: headings.filter(heading => !findColumn(heading)),
  };
}
