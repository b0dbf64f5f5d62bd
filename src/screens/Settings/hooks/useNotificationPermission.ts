import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../hooks/useServices';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Also true before the learner was first asked. */
  isMissing: boolean;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const queryClient = useQueryClient();
  const { reminderScheduler } = useServices();
  const { data: hasPermission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => reminderScheduler.hasPermission(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  return {
    isMissing: hasPermission === false,
    async requestPermission() {
      queryClient.setQueryData(QUERY_KEY, await reminderScheduler.requestPermission());
    },
    async openSystemSettings() {
      await reminderScheduler.openNotificationSettings();
      await refetch();
    },
  };
}
