import type { Page } from '@playwright/test';

// These declare the globals through which tests control the preview's fakes.
import type {} from '../../dev/fakes/createFakeBilling';
import type {} from '../../dev/fakes/createFakeReminderScheduler';
import { getButton, openMenuEntry } from './actions';

/** Opens Settings from Home and presses the row whose name starts with `name`. */
export async function openSetting(page: Page, name: string) {
  await openMenuEntry(page, 'Settings');
  await getButton(page, new RegExp(`^${name}`)).click();
}
