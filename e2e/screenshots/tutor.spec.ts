import type { Page } from '@playwright/test';

import { getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { bringAppToForeground, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner, setEntitlement } from '../support/learners';
import { DISCLAIMER, openTutorFromPractice, sendMessage } from '../support/tutor';

const MESSAGES_URL = '**/api/tutor/messages';
const THREADS_URL = '**/api/tutor/threads';

async function waitForReplies(page: Page, replyCount: number) {
  await expect(page.getByText(DISCLAIMER)).toHaveCount(replyCount);
}

function refuseRequests(page: Page, url: string, status: number, code: string) {
  return page.route(url, route => route.fulfill({ status, json: { code, message: code } }));
}

function stallRequests(page: Page, url: string) {
  return page.route(url, () => undefined);
}

test('chat about a question', async ({ page }) => {
  await openTutorFromPractice(page, 'pnle');
  await getButton(page, 'Agree and continue').waitFor();
  await captureScreen(page, 'tutor/chat-consent');
  await getButton(page, 'Agree and continue').click();
  await getButton(page, 'From the basics').waitFor();
  await page.getByRole('radio', { name: 'Taglish' }).click();
  await captureScreen(page, 'tutor/chat-question');
  await sendMessage(page, 'Bakit mali yung sagot ko?');
  await waitForReplies(page, 1);
  await captureScreen(page, 'tutor/chat-reply');
  await getButton(page, 'From the basics').click();
  await waitForReplies(page, 2);
  await captureScreen(page, 'tutor/chat-second-reply');
  await getButton(page, 'Report this reply').last().click();
  await page.getByRole('radio', { name: "It's wrong or misleading" }).click();
  await captureScreen(page, 'tutor/chat-report');
  await getButton(page, 'Send report').click();
  await page.getByText("We'll review this reply.").waitFor();
  await page.getByText("We'll review this reply.").waitFor({ state: 'hidden' });
  await getButton(page, /^Show the question/).click();
  await captureScreen(page, 'tutor/chat-question-sheet');
});

test('chat failures', async ({ page }) => {
  await openTutorFromPractice(page, 'let');
  await getButton(page, 'Agree and continue').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('A very long question. '.repeat(92));
  await captureScreen(page, 'tutor/chat-too-long');
  await stallRequests(page, MESSAGES_URL);
  await sendMessage(page, 'Can you give me another example?');
  await captureScreen(page, 'tutor/chat-thinking');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'tutor/chat-unavailable');
  await refuseRequests(page, MESSAGES_URL, 409, 'test_in_progress');
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'tutor/chat-test-in-progress');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'tutor/chat-offline-unsent');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'tutor/chat-offline');
});

test('standalone chats and the thread list', async ({ page }) => {
  await openAsNewLearner(page, { isPro: true, historyDayCount: 3 });
  await openMenuEntry(page, 'Tutor');
  await page.getByText('No chats yet').waitFor();
  await captureScreen(page, 'tutor/threads-empty');
  await getButton(page, 'New chat').click();
  await getButton(page, 'Agree and continue').click();
  await getButton(page, 'Where do I start?').waitFor();
  await captureScreen(page, 'tutor/chat-standalone');
  await getButton(page, 'Where do I start?').click();
  await waitForReplies(page, 1);
  await captureScreen(page, 'tutor/chat-standalone-reply');
  await getButton(page, 'Back').click();
  await getButton(page, 'New chat').click();
  await page.getByRole('radio', { name: 'Taglish' }).click();
  await sendMessage(page, 'Ano ang warning signs ng dengue?');
  await waitForReplies(page, 1);
  await getButton(page, 'Back').click();
  await captureScreen(page, 'tutor/threads-list');
  await getButton(page, /^Delete chat: What/).click();
  await captureScreen(page, 'tutor/threads-delete');
  await getButton(page, 'Cancel').click();

  await page.route('**/api/tutor/quota', async route => {
    const quota = await (await route.fetch()).json();
    await route.fulfill({ json: { ...quota, remainingCount: 0 } });
  });
  await getButton(page, /^Ano ang warning/).click();
  await waitForReplies(page, 1);
  await captureScreen(page, 'tutor/chat-limit');
  await getButton(page, 'Back').click();
  await stallRequests(page, `${THREADS_URL}/*`);
  await getButton(page, /^What should I study/).click();
  await captureScreen(page, 'tutor/chat-loading');
});

test('thread list failures', async ({ page }) => {
  const learner = await openAsNewLearner(page, { isPro: true, historyDayCount: 0 });
  await stallRequests(page, THREADS_URL);
  await openMenuEntry(page, 'Tutor');
  await page.getByText('60 messages left today').waitFor();
  await captureScreen(page, 'tutor/threads-loading');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'tutor/threads-error');
  await page.unroute(THREADS_URL);
  await setAirplaneMode(page, true);
  await captureScreen(page, 'tutor/threads-offline');
  await setEntitlement(page, learner, { pro: false, expiresAt: null });
  await setAirplaneMode(page, false);
  await bringAppToForeground(page);
  await getButton(page, 'See Pro plans').waitFor();
  await captureScreen(page, 'tutor/threads-locked');
});
