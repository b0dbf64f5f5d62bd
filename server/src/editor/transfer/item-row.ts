import type { CellIssue } from '../spreadsheets/file-errors.ts';
import type { Cell } from '../spreadsheets/sheet.ts';
import { type Column, getHeading } from './columns.ts';
import {
  type DecimalMark,
  isAmbiguousNumber,
  parseNumberText,
  removePlusMinus,
} from './number-text.ts';

const MAX_QUOTED_LENGTH = 40;

/** One data row of an imported file, with the issues found in it so far. */
export class ItemRow {
  readonly cells = new Map<Column, Cell>();
  readonly issues: CellIssue[] = [];

  constructor(
    readonly rowNumber: number,
    private readonly header?: ItemRow,
    private readonly decimalMark: DecimalMark = '.',
  ) {}

  /**
   * Names `column` by the file's heading, or by the template's if the file has none.
   * Keeps only the first issue of a column, because later ones follow from it.
   */
  addIssue(column: Column, message: string): void {
    const heading = this.header?.getText(column) || getHeading(column);
    const isColumnMissing = this.header?.cells.has(column) === false;
    if (this.issues.some(issue => issue.heading === heading)) return;
    this.issues.push({
      rowNumber: this.rowNumber,
      heading,
      message: isColumnMissing ? `${message} The file has no column with this name yet.` : message,
    });
  }

  /** Reports that the cell does not hold what `expectation` describes. */
  rejectCell(column: Column, expectation: string): void {
    const text = this.getText(column).slice(0, MAX_QUOTED_LENGTH);
    const cause = text ? `"${text}" can't be used here.` : 'This cell is empty.';
    this.addIssue(column, `${cause} Enter ${expectation}.`);
  }

  getText(column: Column): string {
    return this.cells.get(column)?.text ?? '';
  }

  /** Returns null for an empty cell, and for an invalid one after reporting it. */
  parseNumber(column: Column, expectation = 'a number without a unit or % sign'): number | null {
    const cell = this.cells.get(column);
    if (!cell) return null;
    if (cell.number !== undefined) return cell.number;
    const text = column === 'tolerance' ? removePlusMinus(cell.text) : cell.text;
    if (isAmbiguousNumber(text, this.decimalMark)) {
      const digitGroups = text.split(/[.,]/);
      this.addIssue(
        column,
        `"${text}" could be read two ways. Enter ${digitGroups.join('')} or ${digitGroups.join(this.decimalMark)}.`,
      );
      return null;
    }
    const value = parseNumberText(text);
    if (value === null) this.rejectCell(column, expectation);
    return value;
  }
}
