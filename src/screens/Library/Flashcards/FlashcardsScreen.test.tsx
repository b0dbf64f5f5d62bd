import { fireEventAsync, screen } from '@testing-library/react-native';

import { launchTestApp } from '../../../../test/launchTestApp';
import { addFlashcard } from '../../../../test/libraryActions';
import { renderRoute } from '../../../../test/renderApp';
import { gradeFlashcard } from '../../../store/practice/gradeThunks';
import { startFlashcards } from '../../../store/practice/queueThunks';

async function renderOneDueAndOneScheduledCard() {
  const app = await launchTestApp();
  addFlashcard(app, { front: 'Warfarin antidote', back: 'Vitamin K' });
  await app.store.dispatch(startFlashcards([addFlashcard(app).id]));
  app.store.dispatch(gradeFlashcard('good'));
  await renderRoute(app, 'Flashcards');
}

it('shows when a graded card is due', async () => {
  await renderOneDueAndOneScheduledCard();

  expect(
    await screen.findByRole('button', { name: 'Heparin antidote, Due in 12 days' }),
  ).toBeOnTheScreen();
});

it('offers to study the due cards', async () => {
  await renderOneDueAndOneScheduledCard();

  expect(await screen.findByRole('button', { name: 'Study 1 due' })).toBeOnTheScreen();
});

it('searches both sides, in any case', async () => {
  await renderOneDueAndOneScheduledCard();

  await fireEventAsync.changeText(
    await screen.findByLabelText('Search flashcards'),
    'VITAMIN antidote',
  );

  expect(screen.getByRole('button', { name: /antidote/ })).toHaveAccessibleName(
    'Warfarin antidote, New',
  );
});
