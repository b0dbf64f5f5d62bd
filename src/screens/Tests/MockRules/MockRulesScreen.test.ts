import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildExam } from '../../../../test/builders';
import { launchTestApp } from '../../../../test/launchTestApp';
import { renderRoute } from '../../../../test/renderApp';
import { completeTest } from '../../../../test/studyActions';
import { buildSectionedExam } from '../../../../test/testRunActions';

async function pressStart() {
  await userEvent.press(await screen.findByRole('button', { name: 'Start mock' }));
}

it("starts a paper with that paper's time limit", async () => {
  const app = await launchTestApp({ isPro: true, exams: [buildSectionedExam()] });
  await renderRoute(app, 'MockRules', { sectionCode: 'P1' });

  await pressStart();

  expect(await screen.findByRole('timer', { name: 'Time left 45:00' })).toBeOnTheScreen();
});

it('labels a paper that the bank cannot fill', async () => {
  const app = await launchTestApp({ isPro: true, exams: [buildSectionedExam()] });

  await renderRoute(app, 'MockRules', { sectionCode: 'P2' });

  expect(
    await screen.findByText('The real one has 100 questions. This one has 60, at the same pace.'),
  ).toBeOnTheScreen();
});

it('states the share of repeated questions', async () => {
  const app = await launchTestApp({ isPro: true, exams: [buildExam({ publishedItemCount: 75 })] });
  await completeTest(app, 'diagnostic');

  await renderRoute(app, 'MockRules', {});

  expect(await screen.findByText(/You've seen 10 of these 25 before \(40%\)/)).toBeOnTheScreen();
});

it('cannot start offline', async () => {
  const app = await launchTestApp({ isPro: true });
  app.device.setNetworkMode('offline');

  await renderRoute(app, 'MockRules', {});

  expect(await screen.findByRole('button', { name: 'Start mock' })).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

it('opens the Paywall when the server finds that Pro has lapsed', async () => {
  const app = await launchTestApp({ isPro: true });
  const navigation = await renderRoute(app, 'MockRules', {});
  app.account.entitlement = { pro: false, expiresAt: null, source: 'none' };

  await pressStart();

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Paywall'));
});
