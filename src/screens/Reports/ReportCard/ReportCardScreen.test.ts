import { act, screen, waitFor } from '@testing-library/react-native';
import Lock from 'lucide-react-native/icons/lock';

import { addReportRoutes } from '../../../../test/api/reportRoutes';
import { launchTestApp, type TestApp, type TestAppOptions } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { completeTest, practiceQuestions, WRONG_DRAFT } from '../../../../test/studyActions';
import { synchronize } from '../../../store/sync/thunks';

async function launchApp(options: TestAppOptions = {}) {
  const app = await launchTestApp(options);
  addReportRoutes(app.api, { pageSize: 2 });
  return app;
}

async function openTab(app: TestApp, name: string) {
  await app.store.dispatch(synchronize());
  const navigation = await renderRoute(app, 'ReportCard');
  await pressWhenEnabled(name, 'tab');
  return navigation;
}

describe('Mastery', () => {
  it('shows a free learner the overall band and one per subject, offline', async () => {
    const app = await launchApp();
    await completeTest(app, 'diagnostic', WRONG_DRAFT);
    app.device.setNetworkMode('offline');

    await openTab(app, 'Mastery');

    expect(screen.getAllByText('Well below')).toHaveLength(6);
  });

  it('shows no band for a subject with fewer than 5 answers', async () => {
    const app = await launchApp();
    await practiceQuestions(app, 4);

    await openTab(app, 'Mastery');

    expect(screen.getAllByText('Not enough data')).toHaveLength(5);
  });

  it('starts practice in the subject whose row is pressed', async () => {
    const app = await launchApp();
    await openTab(app, 'Mastery');

    await pressWhenEnabled(/^Mother and Child, Not enough data/);

    await screen.findByRole('button', { name: 'Check answer' });
    expect(app.store.getState().practice.run?.focusDomainId).toBe('pnle-d2');
  });
});

it.each([
  { isPro: false, expectedCount: 2 },
  { isPro: true, expectedCount: 0 },
])('locks $expectedCount tabs when isPro is $isPro', async ({ isPro, expectedCount }) => {
  await openTab(await launchApp({ isPro }), 'Mastery');

  expect(screen.queryAllByHintText('Needs Pro')).toHaveLength(expectedCount);
});

it.each([
  { isPro: false, expectedCount: 1 },
  { isPro: true, expectedCount: 0 },
])(
  'shows $expectedCount locks on "Ask tutor" when isPro is $isPro',
  async ({ isPro, expectedCount }) => {
    const app = await launchApp({ isPro });
    await practiceQuestions(app, 1);
    await openTab(app, 'History');

    const button = await screen.findByRole('button', { name: 'Ask tutor' });

    expect(button.findAllByType(Lock)).toHaveLength(expectedCount);
  },
);

describe.each([
  ['Trends', 'Forgetting forecast'],
  ['Mocks', 'Every Score Report'],
])('%s without Pro', (tabName, featureName) => {
  it('opens the Paywall', async () => {
    const navigation = await openTab(await launchApp(), tabName);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { reason: 'reportCard' },
    });
  });

  it('shows what it offers behind the Paywall', async () => {
    const navigation = await openTab(await launchApp(), tabName);

    await act(async () => navigation.goBack());

    expect(await screen.findByText(featureName)).toBeOnTheScreen();
  });

  it('opens the Paywall when only the server knows of the lapse', async () => {
    const app = await launchApp({ isPro: true });
    const navigation = await openTab(app, 'Mastery');
    app.account.entitlement = { pro: false, expiresAt: null, source: 'none' };

    await pressWhenEnabled(tabName, 'tab');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Paywall'));
  });
});

describe('Trends', () => {
  it('forecasts decay up to the exam date', async () => {
    const app = await launchApp({ isPro: true, targetDate: '2027-02-26' });
    await completeTest(app, 'diagnostic');
    await openTab(app, 'Trends');

    await pressWhenEnabled('Exam day', 'radio');

    expect(screen.getByText('Mastery now and in 47 days without practice')).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    const app = await launchApp({ isPro: true });
    app.device.setNetworkMode('unresponsive');
    await openTab(app, 'Trends');
    await screen.findByText(/We couldn't reach Handa/);
    app.device.setNetworkMode('online');

    await pressWhenEnabled('Try again');

    expect(await screen.findByRole('heading', { name: 'No trends yet' })).toBeOnTheScreen();
  });
});

describe('History', () => {
  it("lists a free learner's answers with rationales, across pages", async () => {
    const app = await launchApp();
    await practiceQuestions(app, 3);

    await openTab(app, 'History');

    await waitFor(() => expect(screen.getAllByText(/injure the parathyroid/)).toHaveLength(3));
  });

  it('opens the Paywall when a free learner filters', async () => {
    const navigation = await openTab(await launchApp(), 'History');

    await pressWhenEnabled('Filter with Pro');

    expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
  });

  it('says so when no answer matches a filter', async () => {
    const app = await launchApp({ isPro: true });
    await practiceQuestions(app, 1);
    await openTab(app, 'History');
    await pressWhenEnabled('Result');

    await pressWhenEnabled('Wrong', 'radio');

    expect(await screen.findByText('No answers match')).toBeOnTheScreen();
  });

  it('gains an answer that is uploaded while it is open', async () => {
    const app = await launchApp();
    await openTab(app, 'History');
    await screen.findByText('No answers yet');

    await act(() => practiceQuestions(app, 1));

    expect(await screen.findByText('You: Calcium gluconate')).toBeOnTheScreen();
  });
});

it("Mocks opens a past mock's Score Report", async () => {
  const app = await launchApp({ isPro: true });
  await completeTest(app, 'mock', WRONG_DRAFT);
  await openTab(app, 'Mocks');

  await pressWhenEnabled('Full mock, Jan 10, 0%, Well below');

  expect(await screen.findByText('0 of 25')).toBeOnTheScreen();
});
