import Papa from 'papaparse';
import { createFileError, createFileFormatError, createRowCountError } from './file-errors.ts';
import { MAX_SHEET_ROW_COUNT } from './limits.ts';
import type { Cell, SheetRow } from './sheet.ts';
import {
  CONVERTED_DATE_PATTERN,
  FORMULA_ERROR_PATTERN,
  normalizeLineBreaks,
  unescapeText,
} from './text-escapes.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** The height of an Excel sheet. It bounds the time spent on blank rows. */
const MAX_ROW_NUMBER = 1_048_576;

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileFormatError();
  }
}

function parseCell(text: string): Cell {
  if (CONVERTED_DATE_PATTERN.test(text)) return { text, conversion: 'date' };
  if (FORMULA_ERROR_PATTERN.test(text)) return { text, conversion: 'error' };
  return { text: unescapeText(text) };
}

function buildRow(fields: string[], rowIndex: number): SheetRow {
  const cells = new Map<number, Cell>();
  fields.forEach((field, columnIndex) => {
    const text = field.trim();
    if (text !== '') cells.set(columnIndex, parseCell(text));
  });
  return { rowNumber: rowIndex + 1, cells };
}

/** Returns the non-empty rows, or none if no delimiter yields a row that `isHeader` accepts. */
export function readCsv(bytes: Buffer, isHeader: (row: SheetRow) => boolean): SheetRow[] {
  const text = normalizeLineBreaks(decodeText(bytes));
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  // Papa Parse's own guess is misled by title rows and by the commas of prose.
  const delimiter = DELIMITERS.find(candidate =>
    Papa.parse<string[]>(sample, { delimiter: candidate }).data.map(buildRow).some(isHeader),
  );
  if (!delimiter) return [];

  const rows: SheetRow[] = [];
  let rowIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data, errors }) {
      const row = buildRow(data, rowIndex);
      rowIndex += 1;
      if (errors.length > 0) {
        throw createFileError(
          `Row ${row.rowNumber} has an unmatched quotation mark. Inside a quoted cell, write it twice ("").`,
        );
      }
      if (row.cells.size > 0) rows.push(row);
      if (rows.length > MAX_SHEET_ROW_COUNT || rowIndex > MAX_ROW_NUMBER + 1)
        throw createRowCountError();
    },
  });
  return rows;
}
