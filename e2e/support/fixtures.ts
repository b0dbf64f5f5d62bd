import { expect, test as baseTest } from '@playwright/test';

/** Chromium logs this for every failed request, which the tests of failures cause on purpose. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

/** Every test fails if the app logs an error or a warning, or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !message.text().startsWith(FAILED_REQUEST_MESSAGE)) {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
