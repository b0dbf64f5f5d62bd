import { useEffect } from 'react';
import { AppState } from 'react-native';

import { rescheduleReminders } from '../store/settings/reminders';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * Reschedules at launch, on a change of the reminder settings, on leaving or returning to the app
 * and at sign-out. It does not subscribe to progress, so it adds no work to an answer.
 */
export function useReminderSchedule(): void {
  const dispatch = useAppDispatch();
  const isReminderEnabled = useAppSelector(state => state.settings.isReminderEnabled);
  const reminderTime = useAppSelector(state => state.settings.reminderTime);

  useEffect(() => {
    void dispatch(rescheduleReminders());
  }, [dispatch, isReminderEnabled, reminderTime]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'inactive') {
        void dispatch(rescheduleReminders());
      }
    });
    return () => {
      subscription.remove();
      // Not a plain cancellation: Android also unmounts the app when it destroys the activity.
      void dispatch(rescheduleReminders());
    };
  }, [dispatch]);
}
