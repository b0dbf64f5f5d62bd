import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import i18next from 'i18next';

import { listReviewQueue, type Timestamp } from '../../../engine/src/index.ts';
import type { Reminder } from '../../services/deviceTypes';
import { getLocalDate } from '../../utils/localDate';
import { selectActiveExam, selectHasEnrollment } from '../exams/selectors';
import { selectReviewQueueInput } from '../progress/selectors';
import type { AppThunk, RootState } from '../types';
import type { ReminderTime } from './slice';

/** Each day needs its own notification for its due count. They end if the app stays closed longer. */
const SCHEDULED_DAY_COUNT = 14;

/** Sets the time on each calendar day, so it stays the same across a daylight-saving change. */
function listFireTimes({ hour, minute }: ReminderTime, now: Timestamp): Timestamp[] {
  const timeOfDay = { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 };
  const fireTimes: Timestamp[] = [];
  for (let dayOffset = 0; fireTimes.length < SCHEDULED_DAY_COUNT; dayOffset += 1) {
    const fireAt = set(addDays(now, dayOffset), timeOfDay).getTime();
    if (fireAt > now) {
      fireTimes.push(fireAt);
    }
  }
  return fireTimes;
}

/** The count is the one that Home will show at `fireAt`. */
function buildReminder(state: RootState, fireAt: Timestamp): Reminder {
  const t = i18next.getFixedT(null, 'settings', 'reminders.notification');
  const exam = selectActiveExam(state).shortName;
  const dueCount = listReviewQueue({
    ...selectReviewQueueInput(state),
    now: fireAt,
    localDate: getLocalDate(fireAt),
  }).length;
  if (dueCount === 0) {
    return { fireAt, title: t('practiceTitle'), body: t('practiceBody', { exam }) };
  }
  return { fireAt, title: t('dueTitle', { count: dueCount }), body: t('dueBody', { exam }) };
}

function buildReminders(state: RootState, now: Timestamp): Reminder[] {
  const { isReminderEnabled, reminderTime } = state.settings;
  if (!isReminderEnabled || !selectHasEnrollment(state)) {
    return [];
  }
  return listFireTimes(reminderTime, now).map(fireAt => buildReminder(state, fireAt));
}

/** Replaces the scheduled reminders. After sign-out there is no enrollment, so it cancels them. */
export function rescheduleReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, crashReporter, reminderScheduler }) => {
    try {
      const hasPermission = await reminderScheduler.hasPermission();
      await reminderScheduler.replaceReminders(
        hasPermission ? buildReminders(getState(), clock.now()) : [],
      );
    } catch (error) {
      crashReporter.recordError(error);
    }
  };
}
