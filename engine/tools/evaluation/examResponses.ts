import {
  type CellAddress,
  createCellError,
  InputError,
  parseNumberCell,
  type Table,
} from './table.ts';

const MIN_ITEM_COUNT = 10;
const MIN_CANDIDATE_COUNT = 20;
const ID_COLUMN_PATTERN = /^((candidate|student|person|user)[ _]?)?(id)?$/i;
/** The part of a column name that follows the domain: `_82364` in `CN_82364`, `7` in `MATH7`. */
const ITEM_SUFFIX_PATTERN = /([_. -][^_. -]*|\d+)$/;

export interface ExamResponses {
  /** The domain of each item. */
  itemDomains: string[];
  /** Whether each answer is correct, by candidate and then by item. */
  candidates: boolean[][];
  /** Blank and `NA` cells, which count as wrong. */
  unansweredCount: number;
}

function parseResponse(address: CellAddress): boolean | null {
  const text = address.row.cells[address.columnIndex]?.toUpperCase();
  if (text === '' || text === 'NA') {
    return null;
  }
  const value = parseNumberCell(address);
  if (value === 1 || text === 'TRUE') {
    return true;
  }
  if (value === 0 || text === 'FALSE') {
    return false;
  }
  throw createCellError(address, '0 or 1');
}

export function parseExamResponses(table: Table): ExamResponses {
  const columns = table.header
    .map((name, columnIndex) => ({ name, columnIndex }))
    .filter(column => !ID_COLUMN_PATTERN.test(column.name));
  const responses = table.rows.map(row =>
    columns.map(({ columnIndex }) => parseResponse({ table, row, columnIndex })),
  );
  if (columns.every(({ name }) => name === '0' || name === '1')) {
    throw new InputError('the header row must name the items, such as MATH_1');
  }
  if (columns.length < MIN_ITEM_COUNT) {
    throw new InputError(
      `expected at least ${MIN_ITEM_COUNT} item columns, received ${columns.length}`,
    );
  }
  if (responses.length < MIN_CANDIDATE_COUNT) {
    throw new InputError(
      `expected at least ${MIN_CANDIDATE_COUNT} candidate rows, received ${responses.length}`,
    );
  }
  return {
    itemDomains: columns.map(column => column.name.replace(ITEM_SUFFIX_PATTERN, '').toUpperCase()),
    candidates: responses.map(row => row.map(response => response === true)),
    unansweredCount: responses.flat().filter(response => response === null).length,
  };
}
