import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { CREDENTIALS_KEY } from '../../dev/preview/browserTokenStorage';
import type { SignInResult } from '../../src/services/api/types';

export const SIGN_IN_CODE = '123456';

export interface LearnerOptions {
  isEditor?: boolean;
  isPro?: boolean;
  examIds?: string[];
  /** Days of practice up to yesterday. 0 gives only a finished diagnostic; absent gives none. */
  historyDayCount?: number;
  todayAnswerCount?: number;
}

export function createEmail() {
  return `learner-${randomUUID().slice(0, 8)}@example.com`;
}

async function openApp(page: Page, { token, user }: SignInResult) {
  await page.goto('/api/health');
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: CREDENTIALS_KEY,
    value: JSON.stringify({ userId: user.id, token }),
  });
  await page.goto('/');
}

async function signInThroughApi(page: Page, path: string, data: object) {
  const response = await page.request.post(path, { data, failOnStatusCode: true });
  const learner: SignInResult = await response.json();
  await openApp(page, learner);
  return learner;
}

/** Creates an account and opens the app signed in to it. */
export function openAsNewLearner(page: Page, options: LearnerOptions = {}) {
  return signInThroughApi(page, '/api/dev/users', { email: createEmail(), ...options });
}

/** Opens the app as a seeded login. Tests share these accounts, so they must not change them. */
export function openAsTestLogin(page: Page, login: 'free' | 'pro' | 'editor') {
  return openAsNewLearner(page, { email: `${login}@handa.test`, examIds: [] });
}

/** Reads `path` from the server as `learner`, whatever the page's network state. */
export async function readFromApi(page: Page, { token }: SignInResult, path: string) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await page.request.get(`/api${path}`, { headers, failOnStatusCode: true });
  return response.json();
}

export async function setEntitlement(
  page: Page,
  { user }: SignInResult,
  entitlement: { pro: boolean; expiresAt: string | null },
) {
  await page.request.put('/api/dev/entitlements', {
    data: { email: user.email, ...entitlement },
    failOnStatusCode: true,
  });
}
