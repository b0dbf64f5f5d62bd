import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  MAX_CUSTOM_SET_COUNT,
  MAX_CUSTOM_SET_NAME_LENGTH,
  MAX_FREE_CUSTOM_SET_COUNT,
  MIN_CUSTOM_SET_COUNT,
} from '../../../../../engine/src/index.ts';
import type { CustomSet, Exam } from '../../../../services/api/types';

export const MODES = ['questions', 'flashcards'] as const;
export const SOURCES = ['all', 'unseen', 'missed', 'bookmarked'] as const;

const customSetSchema = z.object({
  name: z.string().trim().min(1).max(MAX_CUSTOM_SET_NAME_LENGTH),
  domainIds: z.array(z.string()).min(1),
  count: z.int().min(MIN_CUSTOM_SET_COUNT).max(MAX_CUSTOM_SET_COUNT),
  mode: z.enum(MODES),
  source: z.enum(SOURCES),
});

export type CustomSetValues = z.infer<typeof customSetSchema>;

export function useCustomSetForm(
  exam: Exam,
  savedSet: CustomSet | undefined,
): UseFormReturn<CustomSetValues> {
  return useForm<CustomSetValues>({
    resolver: zodResolver(customSetSchema),
    defaultValues: {
      name: savedSet?.name ?? '',
      domainIds: savedSet?.domainIds ?? exam.domains.map(({ id }) => id),
      count: savedSet?.count ?? MAX_FREE_CUSTOM_SET_COUNT,
      mode: savedSet?.mode ?? 'questions',
      source: savedSet?.source ?? 'all',
    },
  });
}
