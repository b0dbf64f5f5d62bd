import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Opens the drawer from Home and follows the entry whose name starts with `name`. */
export async function openMenuEntry(page: Page, name: string) {
  await getButton(page, 'Open menu').click();
  await page.getByRole('navigation', { name: 'Main menu' }).getByRole('button', { name }).click();
}

/** The first choice, or the keypad's 7 for a numeric question. */
export function getFirstAnswerControl(page: Page) {
  const firstChoice = { name: /^A\. / };
  return page
    .getByRole('radio', firstChoice)
    .or(page.getByRole('checkbox', firstChoice))
    .or(getButton(page, '7'));
}

export async function enterAnyAnswer(page: Page) {
  await getFirstAnswerControl(page).click();
}

export async function answerPracticeQuestions(page: Page, questionCount: number) {
  for (let index = 0; index < questionCount; index += 1) {
    await enterAnyAnswer(page);
    await getButton(page, 'Check answer').click();
    await getButton(page, 'Next').click();
  }
}
