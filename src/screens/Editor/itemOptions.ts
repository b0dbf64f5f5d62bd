import i18next from 'i18next';

import { AUTHORED_DIFFICULTY, type DifficultyRating } from '../../../engine/src/index.ts';
import type { Option } from '../../components/molecules/Option';
import type { ItemContent, ItemStatus } from '../../services/api/editorApi';
import type { Exam } from '../../services/api/types';

const ITEM_TYPES = ['single', 'multi', 'numeric'] as const;
const ITEM_STATUSES = ['draft', 'published', 'retired'] as const;
const DIFFICULTY_RATINGS = ['easy', 'medium', 'hard'] as const;

const t = i18next.getFixedT(null, 'editor');

export function listTypeOptions(): Option<ItemContent['type']>[] {
  return ITEM_TYPES.map(value => ({ value, label: t(`type.${value}`) }));
}

export function listStatusOptions(): Option<ItemStatus>[] {
  return ITEM_STATUSES.map(value => ({ value, label: t(`status.${value}`) }));
}

export function listDifficultyOptions(): Option<DifficultyRating>[] {
  return DIFFICULTY_RATINGS.map(value => ({ value, label: t(`difficulty.${value}`) }));
}

export function listExamOptions(exams: Exam[]): Option<string>[] {
  return exams.map(({ id, shortName, name }) => ({
    value: id,
    label: shortName,
    description: name,
  }));
}

export function listDomainOptions({ domains }: Exam): Option<string>[] {
  return domains.map(({ id, shortName, code }) => ({
    value: id,
    label: shortName,
    description: code,
  }));
}

/** Returns the rating that is nearest to `difficulty`, in logits. */
export function getDifficultyRating(difficulty: number): DifficultyRating {
  const { easy, medium, hard } = AUTHORED_DIFFICULTY;
  if (difficulty < (easy + medium) / 2) {
    return 'easy';
  }
  return difficulty < (medium + hard) / 2 ? 'medium' : 'hard';
}
