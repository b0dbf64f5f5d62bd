import { AUTHORED_DIFFICULTY } from '../../../../engine/src/index.ts';
import type { ItemInput } from '../../content/item-writer.service.ts';
import type { Exam } from '../../exams/exams.schemas.ts';
import type { ItemContent } from '../../items/items.schemas.ts';
import type { OutputValue } from '../spreadsheets/sheet.ts';
import { type SpreadsheetFormat, writeSpreadsheet } from '../spreadsheets/write-spreadsheet.ts';
import { CHOICE_KEYS, type Column, COLUMNS, getHeading } from './columns.ts';

type RowValues = Partial<Record<Column, OutputValue>>;

const RATING_BY_DIFFICULTY = new Map(
  Object.entries(AUTHORED_DIFFICULTY).map(([rating, difficulty]) => [difficulty, rating]),
);

/** A choice goes to the column of its key. Keys other than A to H are relabelled by position. */
function buildChoiceValues({ choices, correctKeys }: ItemContent): RowValues {
  const keys = choices.map(choice => choice.key);
  const usedLetters = CHOICE_KEYS.filter(letter => keys.includes(letter));
  const letters = usedLetters.join() === keys.join() ? usedLetters : CHOICE_KEYS;
  const values: RowValues = {
    correctKeys: correctKeys.map(key => letters[keys.indexOf(key)]).join(', '),
  };
  letters.forEach((letter, index) => {
    values[`choice${letter}`] = choices[index]?.text;
    values[`explanation${letter}`] = choices[index]?.explanation;
  });
  return values;
}

function buildRow(exam: Exam, { externalId, status, content }: ItemInput): OutputValue[] {
  const { type, stem, numericAnswer, tolerance, unit, rationale, topic, difficulty, passage } =
    content;
  const values: RowValues = {
    externalId,
    exam: exam.code,
    domain: exam.domains.find(domain => domain.id === content.domainId)?.code,
    type,
    stem,
    ...buildChoiceValues(content),
    numericAnswer,
    tolerance,
    unit,
    rationale,
    topic,
    difficulty: RATING_BY_DIFFICULTY.get(difficulty) ?? difficulty,
    passageId: passage?.id,
    passageTitle: passage?.title,
    passageText: passage?.text,
    status,
  };
  return COLUMNS.map(column => values[column] ?? null);
}

export function writeItemTable(
  format: SpreadsheetFormat,
  exam: Exam,
  inputs: ItemInput[],
): Promise<Buffer> {
  return writeSpreadsheet(
    format,
    COLUMNS.map(getHeading),
    inputs.map(input => buildRow(exam, input)),
  );
}
