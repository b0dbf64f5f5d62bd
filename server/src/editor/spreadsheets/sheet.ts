export interface Cell {
  /** What a spreadsheet program displays. */
  text: string;
  /** The unrounded value of a cell that is stored as a number. */
  number?: number;
  /** Set when a spreadsheet program has replaced the typed text, which cannot be recovered. */
  conversion?: 'date' | 'error';
}

export interface SheetRow {
  /** 1-based, as a spreadsheet program numbers it. */
  rowNumber: number;
  /** The non-empty cells by 0-based column index. */
  cells: Map<number, Cell>;
}

export type OutputValue = string | number | null;
