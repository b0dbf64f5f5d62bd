import * as limits from './limits.ts';
import type { ItemType, ValidationIssue } from './types.ts';

export type ItemIssueCode =
  | 'required'
  | 'too_long'
  | 'out_of_range'
  | 'too_few_choices'
  | 'too_many_choices'
  | 'duplicate_key'
  | 'key_not_among_choices'
  | 'exactly_one_key_required'
  | 'key_required'
  | 'choices_not_allowed';

type ItemIssue = ValidationIssue<ItemIssueCode>;

/** The optional fields are checked when present. */
export interface ItemContent {
  type: ItemType;
  stem: string;
  choices: readonly { key: string; text: string; explanation?: string }[];
  correctKeys: readonly string[];
  numericAnswer: number | null;
  tolerance: number | null;
  rationale: string;
  unit?: string | null;
  topic?: string;
  difficulty?: number;
  passage?: { title: string; text: string } | null;
}

function validateLength(
  path: ItemIssue['path'],
  text: string | null | undefined,
  maxLength: number,
): ItemIssue[] {
  return text && text.length > maxLength ? [{ path, code: 'too_long' }] : [];
}

function validateRequiredText(
  path: ItemIssue['path'],
  text: string,
  maxLength: number,
): ItemIssue[] {
  return text.trim() === '' ? [{ path, code: 'required' }] : validateLength(path, text, maxLength);
}

function validateChoices({ choices }: ItemContent): ItemIssue[] {
  if (choices.length < limits.MIN_CHOICE_COUNT) {
    return [{ path: ['choices'], code: 'too_few_choices' }];
  }
  if (choices.length > limits.MAX_CHOICE_COUNT) {
    return [{ path: ['choices'], code: 'too_many_choices' }];
  }
  return choices.flatMap(({ key, text, explanation }, index) => {
    const path = ['choices', index];
    const issues = [
      ...validateRequiredText([...path, 'key'], key, limits.MAX_CHOICE_KEY_LENGTH),
      ...validateRequiredText([...path, 'text'], text, limits.MAX_CHOICE_TEXT_LENGTH),
      ...validateLength(
        [...path, 'explanation'],
        explanation,
        limits.MAX_CHOICE_EXPLANATION_LENGTH,
      ),
    ];
    if (choices.findIndex(choice => choice.key === key) < index) {
      issues.push({ path: [...path, 'key'], code: 'duplicate_key' });
    }
    return issues;
  });
}

function validateCorrectKeys({ type, choices, correctKeys }: ItemContent): ItemIssue[] {
  const path = ['correctKeys'];
  const choiceKeys = new Set(choices.map(choice => choice.key));
  if (correctKeys.some(key => !choiceKeys.has(key))) {
    return [{ path, code: 'key_not_among_choices' }];
  }
  if (new Set(correctKeys).size < correctKeys.length) {
    return [{ path, code: 'duplicate_key' }];
  }
  if (type === 'single' && correctKeys.length !== 1) {
    return [{ path, code: 'exactly_one_key_required' }];
  }
  return correctKeys.length === 0 ? [{ path, code: 'key_required' }] : [];
}

function validateNumericKey({
  choices,
  correctKeys,
  numericAnswer,
  tolerance,
}: ItemContent): ItemIssue[] {
  const issues: ItemIssue[] = [];
  if (choices.length > 0) {
    issues.push({ path: ['choices'], code: 'choices_not_allowed' });
  }
  if (correctKeys.length > 0) {
    issues.push({ path: ['correctKeys'], code: 'choices_not_allowed' });
  }
  if (!Number.isFinite(numericAnswer)) {
    issues.push({ path: ['numericAnswer'], code: 'required' });
  }
  if (tolerance === null || !Number.isFinite(tolerance)) {
    issues.push({ path: ['tolerance'], code: 'required' });
  } else if (tolerance < 0) {
    issues.push({ path: ['tolerance'], code: 'out_of_range' });
  }
  return issues;
}

/** Returns every rule that `item` breaks; an empty list means that it is valid. */
export function validateItemContent(item: ItemContent): ItemIssue[] {
  const issues = [
    ...validateRequiredText(['stem'], item.stem, limits.MAX_STEM_LENGTH),
    ...validateRequiredText(['rationale'], item.rationale, limits.MAX_RATIONALE_LENGTH),
    ...validateLength(['topic'], item.topic, limits.MAX_TOPIC_LENGTH),
    ...validateLength(['unit'], item.unit, limits.MAX_UNIT_LENGTH),
  ];
  if (item.type === 'numeric') {
    issues.push(...validateNumericKey(item));
  } else {
    issues.push(...validateChoices(item), ...validateCorrectKeys(item));
  }

  if (item.passage) {
    issues.push(
      ...validateLength(['passage', 'title'], item.passage.title, limits.MAX_PASSAGE_TITLE_LENGTH),
      ...validateRequiredText(
        ['passage', 'text'],
        item.passage.text,
        limits.MAX_PASSAGE_TEXT_LENGTH,
      ),
    );
  }
  const isDifficultyInRange = Math.abs(item.difficulty ?? 0) <= limits.MAX_DIFFICULTY;
  if (!isDifficultyInRange) {
    issues.push({ path: ['difficulty'], code: 'out_of_range' });
  }
  return issues;
}
