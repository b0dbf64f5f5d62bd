import { screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '../../../../test/builders';
import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { itemsCached } from '../../../store/itemCache/slice';
import { startTest } from '../../../store/testRuns/thunks';

const item = buildItem();

it('hides the rationale of a question that was never answered', async () => {
  await renderRoute(await launchTestApp(), 'QuestionDetail', { item });
  await screen.findByText("You haven't answered this yet.");

  expect(screen.queryByText(item.rationale)).toBeNull();
});

it('shows the rationale once that question was practiced', async () => {
  const app = await launchTestApp();
  app.store.dispatch(itemsCached([item]));
  await renderRoute(app, 'QuestionDetail', { item });
  await pressWhenEnabled('Practice this question');
  await pressWhenEnabled(/Calcium gluconate/, 'radio');
  await pressWhenEnabled('Check answer');
  await pressWhenEnabled('Next');

  await pressWhenEnabled('Done');

  expect(await screen.findByText(item.rationale)).toBeOnTheScreen();
});

it('hides the rationale of an answered question while a running test contains it', async () => {
  const app = await launchTestApp();
  const { itemIds } = await app.store.dispatch(startTest({ examId: 'pnle', kind: 'diagnostic' }));

  await renderRoute(app, 'QuestionDetail', { item: buildItem({ id: itemIds[0] }), answer: ['A'] });

  await screen.findByText("This is in a test you haven't finished.");
  expect(screen.queryByText(item.rationale)).toBeNull();
});

it('shows the rationale of a question that a submitted test left unanswered', async () => {
  await renderRoute(await launchTestApp(), 'QuestionDetail', { item, answer: null });

  expect(await screen.findByText(item.rationale)).toBeOnTheScreen();
});

it('bookmarks the question', async () => {
  await renderRoute(await launchTestApp(), 'QuestionDetail', { item });

  await pressWhenEnabled('Bookmark');

  expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
});

it('sends a report with the revision that the learner saw', async () => {
  const app = await launchTestApp();
  await renderRoute(app, 'QuestionDetail', { item, answer: ['A'] });
  await pressWhenEnabled('Report a problem');
  await pressWhenEnabled("There's a typo", 'radio');

  await pressWhenEnabled('Send report');

  await waitFor(() =>
    expect(app.account.itemReports).toMatchObject([
      { itemId: 'pnle-item-0', itemRevision: 1, reason: 'typo' },
    ]),
  );
});
