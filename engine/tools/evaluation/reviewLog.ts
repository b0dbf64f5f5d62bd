import type { FlashcardGradeEvent, Grade } from '../../src/index.ts';
import { buildFlashcardGrade, getEventTime } from '../../test/builders.ts';
import { createCellError, InputError, parseNumberCell, type Table } from './table.ts';

const GRADES: Grade[] = ['again', 'hard', 'good', 'easy'];
const MAX_TIME_DAYS = 100_000;

function findColumnIndex(table: Table, columnName: string): number {
  return table.header.findIndex(name => name.toLowerCase().replace(/[ -]/g, '_') === columnName);
}

function getColumnIndex(table: Table, columnName: string): number {
  const columnIndex = findColumnIndex(table, columnName);
  if (columnIndex < 0) {
    throw new InputError(`the header row has no ${columnName} column`);
  }
  return columnIndex;
}

export function isReviewLog(table: Table): boolean {
  return ['card_id', 'time_days', 'rating'].some(name => findColumnIndex(table, name) >= 0);
}

/** Returns the log's reviews in chronological order. */
export function parseReviewLog(table: Table): FlashcardGradeEvent[] {
  const cardIndex = getColumnIndex(table, 'card_id');
  const timeIndex = getColumnIndex(table, 'time_days');
  const ratingIndex = getColumnIndex(table, 'rating');
  const events = table.rows.map(row => {
    const cardId = row.cells[cardIndex];
    if (!cardId) {
      throw createCellError({ table, row, columnIndex: cardIndex }, 'a card id');
    }

    const timeCell = { table, row, columnIndex: timeIndex };
    const timeDays = parseNumberCell(timeCell);
    const isTimeValid = timeDays >= 0 && timeDays <= MAX_TIME_DAYS;
    if (!isTimeValid) {
      throw createCellError(timeCell, `days from 0 to ${MAX_TIME_DAYS}`);
    }

    const ratingCell = { table, row, columnIndex: ratingIndex };
    const grade = GRADES[parseNumberCell(ratingCell) - 1];
    if (!grade) {
      throw createCellError(ratingCell, '1, 2, 3 or 4');
    }
    return buildFlashcardGrade({ cardId, grade, ...getEventTime(timeDays) });
  });
  return events.sort((first, second) => first.occurredAt - second.occurredAt);
}
