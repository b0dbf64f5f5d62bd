import { groupByKey } from '../../../../engine/src/index.ts';
import { hashJson } from '../../content/hash-json.ts';
import type { ItemBatch, ItemInput } from '../../content/item-writer.service.ts';
import type { Exam } from '../../exams/exams.schemas.ts';
import { externalIdSchema, type ItemContent } from '../../items/items.schemas.ts';
import { createCellIssuesError } from '../spreadsheets/file-errors.ts';
import { type Column, normalizeName } from './columns.ts';
import type { ItemRow } from './item-row.ts';
import { parseItemContent } from './parse-item-content.ts';

const PASSAGE_HASH_LENGTH = 12;

/** Returns a function that finds the entry which a row's `column` names by code or by name. */
function createLookup<Entry extends { code: string; name: string; shortName: string }>(
  column: Column,
  entries: Entry[],
): (row: ItemRow) => Entry | undefined {
  const entryByName = new Map<string, Entry>();
  // Codes come last, so that a code wins over an equal name.
  for (const field of ['shortName', 'name', 'code'] as const) {
    for (const [name, [entry, namesake]] of groupByKey(entries, entry =>
      normalizeName(entry[field]),
    )) {
      if (entry && !namesake) entryByName.set(name, entry);
    }
  }
  const expectation = `one of ${entries.map(entry => entry.code).join(', ')}`;
  return row => {
    const entry = entryByName.get(normalizeName(row.getText(column)));
    if (!entry) row.rejectCell(column, expectation);
    return entry;
  };
}

function validateId(row: ItemRow, column: 'externalId' | 'passageId'): void {
  if (externalIdSchema.safeParse(row.getText(column)).success) return;
  row.rejectCell(column, `an ID of up to ${externalIdSchema.maxLength} characters`);
}

function validateExternalIds(rows: ItemRow[]): void {
  const firstRowNumberById = new Map<string, number>();
  for (const row of rows) {
    const externalId = row.getText('externalId');
    validateId(row, 'externalId');
    const firstRowNumber = firstRowNumberById.get(externalId);
    if (firstRowNumber) row.addIssue('externalId', `Row ${firstRowNumber} has the same ID.`);
    else firstRowNumberById.set(externalId, row.rowNumber);
  }
}

/** `sourceRow` is the first row that gives the text of the passage, which the others may omit. */
function parsePassage(row: ItemRow, sourceRow = row): ItemContent['passage'] {
  const id = row.getText('passageId');
  const title = sourceRow.getText('passageTitle');
  const text = sourceRow.getText('passageText');
  if (id === '' && title === '' && text === '') return null;
  if (id !== '') validateId(row, 'passageId');
  return { id: id || `passage-${hashJson({ text }).slice(0, PASSAGE_HASH_LENGTH)}`, title, text };
}

function parseExamRows(exam: Exam, rows: ItemRow[]): ItemInput[] {
  validateExternalIds(rows);
  const findDomain = createLookup('domain', exam.domains);
  const sourceRowsByPassageId = groupByKey(
    rows.filter(row => row.cells.has('passageId') && row.cells.has('passageText')),
    row => row.getText('passageId'),
  );

  return rows.map(row => {
    const sourceRow = row.cells.has('passageText')
      ? row
      : sourceRowsByPassageId.get(row.getText('passageId'))?.[0];
    // A row with an unknown domain is never saved, but its other cells are still checked.
    const domainId = findDomain(row)?.id ?? exam.id;
    const content = parseItemContent(row, { domainId, passage: parsePassage(row, sourceRow) });
    return { externalId: row.getText('externalId'), content };
  });
}

/** Returns one batch per exam, in locking order, or throws an error that lists the invalid cells. */
export function parseItemRows(rows: ItemRow[], exams: Exam[]): ItemBatch[] {
  const batches: ItemBatch[] = [];
  for (const [exam, examRows] of groupByKey(rows, createLookup('exam', exams))) {
    if (exam)
      batches.push({ examId: exam.id, origin: 'editor', inputs: parseExamRows(exam, examRows) });
  }
  const issues = rows.flatMap(row => row.issues);
  if (issues.length > 0) throw createCellIssuesError(issues);
  return batches.sort((first, second) => (first.examId < second.examId ? -1 : 1));
}
