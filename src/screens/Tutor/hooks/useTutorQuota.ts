import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../hooks/useServices';
import { getTutorQuota, type TutorQuota } from '../../../services/api/tutorApi';
import { QUOTA_QUERY_KEY } from './tutorQueries';

const RESET_POLL_INTERVAL_MS = 60_000;

export function useTutorQuota(): TutorQuota | undefined {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: QUOTA_QUERY_KEY,
    queryFn: () => getTutorQuota(apiClient),
    refetchInterval: ({ state }) => state.data?.remainingCount === 0 && RESET_POLL_INTERVAL_MS,
  }).data;
}
