import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listExams } from '../services/api/examsApi';
import type { Exam } from '../services/api/types';
import { useServices } from './useServices';

/** The catalog rarely changes, and mobile data is costly. */
const CATALOG_STALE_TIME_MS = 600_000;

export function useExamCatalog({ isEnabled = true } = {}): UseQueryResult<Exam[]> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ['exams'],
    queryFn: () => listExams(apiClient),
    staleTime: CATALOG_STALE_TIME_MS,
    enabled: isEnabled,
  });
}
