import { answerPracticeQuestions, getButton, openMenuEntry } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner, readFromApi } from '../support/learners';

test('check 12: a flashcard that was created, edited and deleted leaves the list and the review queue', async ({
  page,
}) => {
  const learner = await openAsNewLearner(page, { examIds: ['pnle'] });
  const readFlashcards = async () =>
    (await readFromApi(page, learner, '/progress?cursor=0')).flashcards;
  await openMenuEntry(page, 'Flashcards');
  await getButton(page, 'Create a flashcard').click();
  await page.getByRole('textbox', { name: 'Front' }).fill('Heparin antidote');
  await page.getByRole('textbox', { name: 'Back' }).fill('Protamine sulfate');
  await getButton(page, 'Save').click();

  await getButton(page, 'Heparin antidote, New').click();
  await page.getByRole('textbox', { name: 'Front' }).fill('What reverses heparin?');
  await getButton(page, 'Save').click();
  await expect.poll(readFlashcards).toMatchObject([{ front: 'What reverses heparin?' }]);
  await getButton(page, 'Back').click();
  await openMenuEntry(page, 'Review queue');
  await expect(page.getByText('What reverses heparin?')).toBeVisible();
  await getButton(page, 'Back').click();

  await openMenuEntry(page, 'Flashcards');
  await getButton(page, 'What reverses heparin?, New').click();
  await getButton(page, 'Delete flashcard').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No flashcards yet' })).toBeVisible();
  await getButton(page, 'Back').click();
  await openMenuEntry(page, 'Review queue');
  await expect(page.getByRole('heading', { name: 'Review queue' })).toBeVisible();
  await expect(page.getByText('What reverses heparin?')).toBeHidden();
  await expect.poll(readFlashcards).toEqual([]);
});

test('a custom set is saved, run to its summary and offered again', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'] });
  await openMenuEntry(page, 'Custom sets');
  await getButton(page, 'Build a set').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Quick five');
  await getButton(page, 'Decrease Set size').click();
  await getButton(page, 'Save and start').click();

  await answerPracticeQuestions(page, 5);
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Start Quick five')).toBeEnabled();
});

test('a double tap on Save does not press the button of the list beneath', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'] });
  await openMenuEntry(page, 'Flashcards');
  await getButton(page, 'Create a flashcard').click();
  await page.getByRole('textbox', { name: 'Front' }).fill('Heparin antidote');
  await page.getByRole('textbox', { name: 'Back' }).fill('Protamine sulfate');

  await getButton(page, 'Save').dblclick({ delay: 50 });

  await getButton(page, /^Heparin antidote/).click();
  await expect(page.getByRole('heading', { name: 'Edit flashcard' })).toBeVisible();
});

test('a toast sits just above the footer, clear of the first row', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'] });
  await openMenuEntry(page, 'Custom sets');
  await getButton(page, 'Build a set').click();
  await page.getByRole('textbox').fill('Weekend drill');

  await getButton(page, 'Save').click();

  await getButton(page, 'New set').hover();
  const toastBox = await page.getByRole('status').boundingBox();
  const footerButtonBox = await getButton(page, 'New set').boundingBox();
  const gap = Number(footerButtonBox?.y) - Number(toastBox?.y) - Number(toastBox?.height);
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(48);
});
