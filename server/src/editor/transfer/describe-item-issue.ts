import {
  type ItemIssueCode,
  MAX_CHOICE_COUNT,
  MAX_CHOICE_EXPLANATION_LENGTH,
  MAX_CHOICE_TEXT_LENGTH,
  MAX_DIFFICULTY,
  MAX_PASSAGE_TEXT_LENGTH,
  MAX_PASSAGE_TITLE_LENGTH,
  MAX_RATIONALE_LENGTH,
  MAX_STEM_LENGTH,
  MAX_TOPIC_LENGTH,
  MAX_UNIT_LENGTH,
  MIN_CHOICE_COUNT,
} from '../../../../engine/src/index.ts';
import { CHOICE_KEYS, type Column } from './columns.ts';

const MAX_LENGTH_BY_COLUMN = new Map<Column, number>([
  ['stem', MAX_STEM_LENGTH],
  ['rationale', MAX_RATIONALE_LENGTH],
  ['topic', MAX_TOPIC_LENGTH],
  ['unit', MAX_UNIT_LENGTH],
  ['passageTitle', MAX_PASSAGE_TITLE_LENGTH],
  ['passageText', MAX_PASSAGE_TEXT_LENGTH],
  ...CHOICE_KEYS.map(key => [`choice${key}`, MAX_CHOICE_TEXT_LENGTH] as const),
  ...CHOICE_KEYS.map(key => [`explanation${key}`, MAX_CHOICE_EXPLANATION_LENGTH] as const),
]);

function describeEmptyCell(column: Column): string {
  switch (column) {
    case 'stem':
      return 'This cell is empty. Write the question.';
    case 'rationale':
      return 'This cell is empty. Explain why the answer is right.';
    case 'numericAnswer':
      return 'A numeric question needs its correct value.';
    case 'tolerance':
      return 'Enter how far off an answer may be, or 0 for an exact answer.';
    case 'passageText':
      return 'No row has the text of this passage. Add it, or clear the passage ID and title.';
    default:
      return 'This choice has an explanation but no text. Write the choice, or clear its explanation.';
  }
}

/** Returns what an editor reads when the cell in `column` breaks the rule `code`. */
export function describeItemIssue(
  code: ItemIssueCode | 'duplicate_choice',
  column: Column,
): string {
  switch (code) {
    case 'required':
      return describeEmptyCell(column);
    case 'too_long':
      return `This is over ${MAX_LENGTH_BY_COLUMN.get(column)?.toLocaleString('en-US')} characters. Shorten it.`;
    case 'out_of_range':
      return column === 'difficulty'
        ? `Enter easy, medium, hard or a number from -${MAX_DIFFICULTY} to ${MAX_DIFFICULTY}.`
        : 'Enter 0 or more.';
    case 'too_few_choices':
    case 'too_many_choices':
      return `A question needs ${MIN_CHOICE_COUNT} to ${MAX_CHOICE_COUNT} choices, unless its answer is a number.`;
    case 'duplicate_choice':
      return 'This is the same as an earlier choice. Change or remove one of them.';
    case 'duplicate_key':
      return 'A letter appears twice. Enter each one once.';
    case 'key_not_among_choices':
      return "This is not one of the question's choices. Enter the letter of the correct choice.";
    case 'exactly_one_key_required':
      return 'Enter the letter of the one correct choice. If several are correct, set the type to multi.';
    case 'key_required':
      return 'Enter the letter of every correct choice, such as A, C.';
    case 'choices_not_allowed':
      return 'A numeric question has no choices or letters. Clear them, or change its type.';
  }
}
