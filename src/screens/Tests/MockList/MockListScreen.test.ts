import { screen, userEvent } from '@testing-library/react-native';

import { addReportRoutes } from '../../../../test/api/reportRoutes';
import { launchTestApp, type TestApp } from '../../../../test/launchTestApp';
import { renderRoute } from '../../../../test/renderApp';
import { answerTestItems } from '../../../../test/studyActions';
import { buildSectionedExam, launchWithTest } from '../../../../test/testRunActions';
import { synchronize } from '../../../store/sync/thunks';

function renderMockList(app: TestApp) {
  addReportRoutes(app.api);
  return renderRoute(app, 'MockList');
}

it.each([
  'Paper One, Community Health, Mother and Child, Surgery and Fluids, 30 questions · 45 min',
  'Paper Two, Metabolism, Mental Health, 60 questions · 1 h 30 min · Shortened',
])('lists "%s"', async name => {
  await renderMockList(await launchTestApp({ isPro: true, exams: [buildSectionedExam()] }));

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('shows a free learner the Paywall and creates no session', async () => {
  const app = await launchTestApp();
  const navigation = await renderMockList(app);

  await userEvent.press(await screen.findByRole('button', { name: 'Take the full mock' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
  expect(app.account.sessions).toEqual({});
});

it('resumes a running mock after Pro has lapsed', async () => {
  const app = await launchWithTest('mock');
  answerTestItems(app, app.sessionId, 4);
  app.account.entitlement = { pro: false, expiresAt: null, source: 'none' };
  await app.store.dispatch(synchronize());
  await renderMockList(app);

  await userEvent.press(await screen.findByRole('button', { name: 'Resume mock' }));

  expect(await screen.findByText(/5 of 25$/)).toBeOnTheScreen();
});
