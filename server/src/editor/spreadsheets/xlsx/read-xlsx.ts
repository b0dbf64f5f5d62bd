import { ApiError } from '../../../common/api-error.ts';
import { parseAddress } from '../cell-address.ts';
import { createFileError, createFileFormatError, createRowCountError } from '../file-errors.ts';
import { MAX_SHEET_ROW_COUNT } from '../limits.ts';
import type { SheetRow } from '../sheet.ts';
import { type Archive, openArchive } from './archive.ts';
import { parseCell, type RawCell, type WorkbookTables } from './parse-cell.ts';
import { listVisibleSheets, readNumberFormats, readSharedStrings } from './workbook-parts.ts';

/** A merged range stores its value in the first row only, but applies to each row that it spans. */
function fillMergedRange(rowByNumber: Map<number, SheetRow>, range: string): void {
  const [start, end] = range.split(':').map(parseAddress);
  if (!start || !end) return;
  const cell = rowByNumber.get(start.rowNumber)?.cells.get(start.columnIndex);
  if (!cell) return;
  const lastRowNumber = Math.min(end.rowNumber, start.rowNumber + MAX_SHEET_ROW_COUNT);
  for (let rowNumber = start.rowNumber; rowNumber <= lastRowNumber; rowNumber += 1) {
    rowByNumber.get(rowNumber)?.cells.set(start.columnIndex, cell);
  }
}

async function readSheet(
  archive: Archive,
  entryName: string,
  tables: WorkbookTables,
): Promise<SheetRow[]> {
  const rowByNumber = new Map<number, SheetRow>();
  let row: SheetRow = { rowNumber: 0, cells: new Map() };
  let columnIndex = -1;
  let rawCell: RawCell = { type: 'n', styleIndex: 0, value: '', hasFormula: false };

  await archive.visitXml(entryName, {
    // A row or cell without an address follows the previous one.
    onOpen(name, { r: address, t: type = 'n', s: styleIndex = '0', ref: range }) {
      if (name === 'row') {
        row = { rowNumber: address ? Number(address) : row.rowNumber + 1, cells: new Map() };
        columnIndex = -1;
      } else if (name === 'c') {
        columnIndex = address ? parseAddress(address).columnIndex : columnIndex + 1;
        rawCell = { type, styleIndex: Number(styleIndex), value: '', hasFormula: false };
      } else if (name === 'f') {
        rawCell.hasFormula = true;
      } else if (name === 'mergeCell' && range) {
        fillMergedRange(rowByNumber, range);
      }
    },
    onClose(name, text) {
      if (name === 'v' || name === 't') {
        rawCell.value += text;
      } else if (name === 'c') {
        const cell = parseCell(rawCell, tables);
        if (cell.text !== '') row.cells.set(columnIndex, cell);
      } else if (name === 'row' && row.cells.size > 0) {
        rowByNumber.set(row.rowNumber, row);
        if (rowByNumber.size > MAX_SHEET_ROW_COUNT) throw createRowCountError();
      }
    },
  });
  return [...rowByNumber.values()];
}

/**
 * Returns the non-empty rows of each visible sheet. It streams the XML, so that a limit stops it
 * early, and applies number formats, without which `0.50` and `50%` would both read `0.5`.
 */
export async function readXlsx(bytes: Buffer): Promise<SheetRow[][]> {
  try {
    const archive = await openArchive(bytes);
    const tables = {
      sharedStrings: await readSharedStrings(archive),
      numberFormats: await readNumberFormats(archive),
    };
    const entryNames = new Set(await listVisibleSheets(archive));
    // OpenDocument, Numbers and Word files are ZIP archives too.
    if (entryNames.size === 0) throw createFileFormatError();
    const sheets: SheetRow[][] = [];
    for (const entryName of entryNames) {
      sheets.push(await readSheet(archive, entryName, tables));
    }
    return sheets;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createFileError('The workbook is damaged. Open it and save it again as XLSX.');
  }
}
