import type { Page } from '@playwright/test';

import { enterAnyAnswer, getButton } from './actions';
import { openAsNewLearner } from './learners';

export const DISCLAIMER = 'AI reply, for education only. Not medical advice.';

/** Answers a practice question as a new Pro learner and taps "Ask tutor". */
export async function openTutorFromPractice(page: Page, examId: string) {
  const learner = await openAsNewLearner(page, {
    isPro: true,
    examIds: [examId],
    historyDayCount: 0,
  });
  await getButton(page, 'Start adaptive session').click();
  await enterAnyAnswer(page);
  await getButton(page, 'Check answer').click();
  await getButton(page, 'Ask tutor').click();
  return learner;
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}
