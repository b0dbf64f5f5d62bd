import i18next from 'i18next';
import type { UseFormReturn } from 'react-hook-form';

import {
  AUTHORED_DIFFICULTY,
  type ItemIssueCode,
  MAX_CHOICE_COUNT,
  parseNumericAnswer,
  validateDistinctChoices,
  validateItemContent,
  type ValidationIssue,
} from '../../../../engine/src/index.ts';
import type { EditorItem, ItemContent, ItemStatus } from '../../../services/api/editorApi';
import { createIssueResolver } from '../createIssueResolver';

const CHOICE_KEYS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].slice(0, MAX_CHOICE_COUNT);
const INITIAL_CHOICE_COUNT = 4;

/** Holds the fields of every type, so that switching the type loses no text. */
export interface ItemValues extends Omit<
  ItemContent,
  'passage' | 'numericAnswer' | 'tolerance' | 'unit'
> {
  externalId: string;
  status: ItemStatus;
  hasPassage: boolean;
  passage: NonNullable<ItemContent['passage']>;
  numericAnswer: string;
  tolerance: string;
  unit: string;
}

export type ItemForm = UseFormReturn<ItemValues>;

export function findUnusedChoiceKey(choices: ItemValues['choices']): string | undefined {
  return CHOICE_KEYS.find(key => !choices.some(choice => choice.key === key));
}

export function createEmptyValues(externalId: string): ItemValues {
  return {
    externalId,
    status: 'draft',
    domainId: '',
    type: 'single',
    topic: '',
    stem: '',
    hasPassage: false,
    passage: { id: '', title: '', text: '' },
    choices: CHOICE_KEYS.slice(0, INITIAL_CHOICE_COUNT).map(key => ({
      key,
      text: '',
      explanation: '',
    })),
    correctKeys: [],
    numericAnswer: '',
    tolerance: '0',
    unit: '',
    rationale: '',
    difficulty: AUTHORED_DIFFICULTY.medium,
  };
}

export function convertItemToValues({ externalId, status, content }: EditorItem): ItemValues {
  const emptyValues = createEmptyValues(externalId);
  return {
    ...content,
    externalId,
    status,
    hasPassage: content.passage !== null,
    passage: content.passage ?? emptyValues.passage,
    choices: content.type === 'numeric' ? emptyValues.choices : content.choices,
    numericAnswer: String(content.numericAnswer ?? emptyValues.numericAnswer),
    tolerance: String(content.tolerance ?? emptyValues.tolerance),
    unit: content.unit ?? emptyValues.unit,
  };
}

/** Also reads the exponent form, in which `String` writes a stored value such as 1e-7. */
function parseNumber(text: string): number | null {
  return /^-?\d+(\.\d+)?e[+-]?\d+$/i.test(text) ? Number(text) : parseNumericAnswer(text);
}

function convertAnswer(
  values: ItemValues,
): Pick<ItemContent, 'choices' | 'correctKeys' | 'numericAnswer' | 'tolerance' | 'unit'> {
  if (values.type === 'numeric') {
    return {
      choices: [],
      correctKeys: [],
      numericAnswer: parseNumber(values.numericAnswer),
      tolerance: parseNumber(values.tolerance),
      unit: values.unit.trim() || null,
    };
  }
  const choices = values.choices.map(({ key, text, explanation }) => ({
    key,
    text: text.trim(),
    explanation: explanation.trim(),
  }));
  return {
    choices,
    correctKeys: values.correctKeys,
    numericAnswer: null,
    tolerance: null,
    unit: null,
  };
}

export function convertValuesToContent(values: ItemValues): ItemContent {
  const passage = {
    id: values.passage.id.trim() || values.externalId.trim(),
    title: values.passage.title.trim(),
    text: values.passage.text.trim(),
  };
  return {
    domainId: values.domainId,
    type: values.type,
    topic: values.topic.trim(),
    stem: values.stem.trim(),
    passage: values.hasPassage ? passage : null,
    ...convertAnswer(values),
    rationale: values.rationale.trim(),
    difficulty: values.difficulty,
  };
}

function getIssueMessage({
  path: [field],
  code,
}: ValidationIssue<ItemIssueCode | 'duplicate_choice'>): string {
  const t = i18next.getFixedT(null, 'editor', 'itemIssue');
  const isNumberField = field === 'numericAnswer' || field === 'tolerance';
  return t(isNumberField && code === 'required' ? 'number_required' : code);
}

export const validateItemValues = createIssueResolver<ItemValues>(values => {
  const content = convertValuesToContent(values);
  const issues = [...validateItemContent(content), ...validateDistinctChoices(content)];
  for (const field of ['domainId', 'externalId'] as const) {
    if (values[field].trim() === '') {
      issues.push({ path: [field], code: 'required' });
    }
  }
  return issues.map(issue => ({ path: issue.path, message: getIssueMessage(issue) }));
});
