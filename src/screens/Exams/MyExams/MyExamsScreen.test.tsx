import { act, screen } from '@testing-library/react-native';

import { buildExam } from '../../../../test/builders';
import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { completeTest } from '../../../../test/studyActions';
import { launchWithTest } from '../../../../test/testRunActions';

it('returns to Home on the exam that was switched to', async () => {
  const exams = [buildExam(), buildExam({ id: 'let' })];
  await renderRoute(await launchTestApp({ exams }), 'MyExams');

  await pressWhenEnabled('Switch to LET');

  expect(await screen.findByRole('button', { name: 'Switch exam, LET' })).toBeOnTheScreen();
});

it("changes an exam's date", async () => {
  await renderRoute(await launchTestApp(), 'MyExams');

  await pressWhenEnabled(/^Add exam date/);
  await pressWhenEnabled('January 30, 2027');

  expect(await screen.findByText('Exam on Jan 30 · 20 days')).toBeOnTheScreen();
});

it('leads back to the Exam Picker after the last exam is removed', async () => {
  await renderRoute(await launchTestApp(), 'MyExams');
  await pressWhenEnabled('Remove PNLE');
  await pressWhenEnabled('Remove');
  await screen.findByText('No exams yet');

  await pressWhenEnabled('Back');

  expect(await screen.findByText('What are you preparing for?')).toBeOnTheScreen();
});

it.each([
  { examName: 'PNLE', expectedCount: 1 },
  { examName: 'LET', expectedCount: 0 },
])(
  'warns $expectedCount times of a running PNLE mock before removing $examName',
  async ({ examName, expectedCount }) => {
    const exams = [buildExam(), buildExam({ id: 'let' })];
    await renderRoute(await launchWithTest('mock', { exams }), 'MyExams');

    await pressWhenEnabled(`Remove ${examName}`);

    expect(screen.queryAllByText(/mock is still running\.\s*$/)).toHaveLength(expectedCount);
  },
);

it('opens the result of a finished diagnostic', async () => {
  const app = await launchTestApp();
  const sessionId = await completeTest(app, 'diagnostic');
  const navigation = await renderRoute(app, 'MyExams');

  await pressWhenEnabled('Diagnostic result');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DiagnosticResult',
    params: { sessionId },
  });
});

describe('the download', () => {
  it('opens the Paywall for a free learner', async () => {
    const navigation = await renderRoute(await launchTestApp(), 'MyExams');

    await pressWhenEnabled(/^Download for offline/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { reason: 'download' },
    });
  });

  it('shows its progress and the cause of a failure', async () => {
    const app = await launchTestApp({ isPro: true });
    app.device.setNetworkMode('unresponsive');
    await renderRoute(app, 'MyExams');

    await pressWhenEnabled(/^Download for offline/);

    expect(await screen.findByText(/couldn't reach Handa/)).toBeOnTheScreen();
    expect(screen.getByText(/^40 of 150 questions · \d+ kB$/)).toBeOnTheScreen();
  });

  it('resumes after a failure', async () => {
    const app = await launchTestApp({ isPro: true });
    app.device.setNetworkMode('unresponsive');
    await renderRoute(app, 'MyExams');
    await pressWhenEnabled(/^Download for offline/);
    await screen.findByText('Download paused');
    await act(async () => app.device.setNetworkMode('online'));

    await pressWhenEnabled('Resume download');

    expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  });
});
