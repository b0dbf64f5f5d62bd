import type { Page } from '@playwright/test';

import { enterAnyAnswer, getButton, openMenuEntry } from './actions';

export async function startDiagnostic(page: Page) {
  await getButton(page, /^Take your diagnostic/).click();
  await getButton(page, 'Start diagnostic').click();
  await getButton(page, 'Pause').waitFor();
}

export async function startFullMock(page: Page) {
  await openMenuEntry(page, 'Mock exams');
  await getButton(page, 'Take the full mock').click();
  await getButton(page, 'Start mock').click();
  await getButton(page, 'Flag for review').waitFor();
}

export async function answerTestQuestions(page: Page, questionCount: number) {
  for (let index = 0; index < questionCount; index += 1) {
    await enterAnyAnswer(page);
    await getButton(page, 'Next').click();
  }
}

export async function submitFromNavigator(page: Page) {
  await getButton(page, 'All questions').click();
  await getButton(page, /^Submit (diagnostic|this paper)$/).click();
  await getButton(page, /^Submit( anyway)?$/).click();
  await page.getByRole('heading', { name: 'Your score' }).waitFor();
}

/** Scrolls the heading `name` to the top of its list. */
export async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate(heading => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}
