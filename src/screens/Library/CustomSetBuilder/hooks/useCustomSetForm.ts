import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import {
  MAX_CUSTOM_SET_COUNT,
  MAX_CUSTOM_SET_NAME_LENGTH,
  MAX_FREE_CUSTOM_SET_COUNT,
  MIN_CUSTOM_SET_COUNT,
} from '../../../../../engine/src/index.ts';
import type { CustomSet, Exam } from '../../../../services/api/types';

export const MODES = ['questions', 'flashcards'] as const;
export const SOURCES = ['all', 'unseen', 'missed', 'bookmarked'] as const;

const customSetSchema = v.object({
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_CUSTOM_SET_NAME_LENGTH)),
  domainIds: v.pipe(v.array(v.string()), v.nonEmpty()),
  count: v.pipe(v.number(), v.minValue(MIN_CUSTOM_SET_COUNT), v.maxValue(MAX_CUSTOM_SET_COUNT)),
  mode: v.picklist(MODES),
  source: v.picklist(SOURCES),
});

export type CustomSetValues = v.InferOutput<typeof customSetSchema>;

export function useCustomSetForm(
  exam: Exam,
  savedSet: CustomSet | undefined,
): UseFormReturn<CustomSetValues> {
  return useForm<CustomSetValues>({
    resolver: valibotResolver(customSetSchema),
    defaultValues: {
      name: savedSet?.name ?? '',
      domainIds: savedSet?.domainIds ?? exam.domains.map(({ id }) => id),
      count: savedSet?.count ?? MAX_FREE_CUSTOM_SET_COUNT,
      mode: savedSet?.mode ?? 'questions',
      source: savedSet?.source ?? 'all',
    },
  });
}
