import type { Page } from '@playwright/test';

// This declares the global `setFontScale`.
import type {} from '../../dev/preview/simulateFontScale';
import { getButton, openMenuEntry } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEmail, openAsNewLearner } from '../support/learners';
import { startFullMock } from '../support/testActions';

test.use({ viewport: { width: 320, height: 640 } });

/** Whether the first occurrence of `word` in the accessible text is laid out on more than one line. */
function isWordBroken(page: Page, word: string) {
  return page.evaluate(async searchedWord => {
    await new Promise(requestAnimationFrame);
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const index = node.textContent?.indexOf(searchedWord) ?? -1;
      if (index !== -1 && !node.parentElement?.closest('[aria-hidden=true]')) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + searchedWord.length);
        return range.getClientRects().length > 1;
      }
    }
    throw new Error(`The page does not show "${searchedWord}"`);
  }, word);
}

test("a subject's long name wraps between words at font scale 2", async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['nclex-rn'] });
  await openMenuEntry(page, 'My exams');
  await getButton(page, /^About/).click();
  await page.getByRole('heading', { name: 'What it covers' }).waitFor();

  await page.evaluate(() => setFontScale(2));

  expect(await isWordBroken(page, 'Pharmacological')).toBe(false);
});

test("a checkbox row's long title wraps between words at font scale 2", async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['cmsrn'] });
  await openMenuEntry(page, 'Custom sets');
  await getButton(page, 'Build a set').click();
  await getButton(page, 'Save').waitFor();

  await page.evaluate(() => setFontScale(2));

  expect(await isWordBroken(page, 'Interprofessional')).toBe(false);
});

test('a long e-mail address wraps before its "@" at font scale 2', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Accept and continue').click();
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill(createEmail());
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').waitFor();

  await page.evaluate(() => setFontScale(2));

  expect(await isWordBroken(page, '@example.com')).toBe(false);
});

test("a mock's header shows the position in place of the paper's name at font scale 2", async ({
  page,
}) => {
  await openAsNewLearner(page, { isPro: true, examIds: ['pnle'] });
  await startFullMock(page);

  await page.evaluate(() => setFontScale(2));

  await expect(page.getByRole('heading', { name: '1 of 100' })).toBeVisible();
});
