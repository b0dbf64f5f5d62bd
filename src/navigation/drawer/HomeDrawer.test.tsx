import { screen, userEvent } from '@testing-library/react-native';

import { refuseRequest } from '../../../test/api/rows';
import { launchTestApp, type TestApp } from '../../../test/launchTestApp';
import { renderRoute } from '../../../test/renderApp';
import { practiceQuestions } from '../../../test/studyActions';
import { synchronize } from '../../store/sync/thunks';

// The drawer hides its content through an animated prop, which Jest does not update.
const IN_DRAWER = { includeHiddenElements: true };

async function openDrawer(app: TestApp) {
  const navigation = await renderRoute(app, 'Main');
  await userEvent.press(screen.getByRole('button', { name: 'Open menu' }));
  return navigation;
}

it.each([
  { isPro: false, name: 'My exams', expectedRoute: 'MyExams' },
  { isPro: false, name: 'Tutor', expectedRoute: 'Paywall' },
  { isPro: true, name: 'Mock exams', expectedRoute: 'MockList' },
])(
  'opens $expectedRoute from $name when isPro is $isPro',
  async ({ isPro, name, expectedRoute }) => {
    const navigation = await openDrawer(await launchTestApp({ isPro }));

    await userEvent.press(screen.getByLabelText(name, IN_DRAWER));

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  },
);

it.each([
  { isEditor: true, expectedCount: 1 },
  { isEditor: false, expectedCount: 0 },
])(
  'has $expectedCount Item Editor entries when isEditor is $isEditor',
  async ({ isEditor, expectedCount }) => {
    await openDrawer(await launchTestApp({ user: { isEditor } }));

    expect(screen.queryAllByText('Item Editor', IN_DRAWER)).toHaveLength(expectedCount);
  },
);

describe('the sync status', () => {
  it('says that all answers are synced', async () => {
    await openDrawer(await launchTestApp());

    expect(screen.getByText('All answers synced', IN_DRAWER)).toBeOnTheScreen();
  });

  it('counts the answers that wait offline', async () => {
    const app = await launchTestApp();
    app.device.setNetworkMode('offline');
    await practiceQuestions(app, 5);

    await openDrawer(app);

    expect(screen.getByText('Offline · 5 answers waiting', IN_DRAWER)).toBeOnTheScreen();
  });

  it('counts the changes that the server rejected', async () => {
    const app = await launchTestApp();
    app.api.addRoute('post', '/attempts', () => refuseRequest(422, 'validation_failed'));
    await practiceQuestions(app, 1);
    await app.store.dispatch(synchronize());

    await openDrawer(app);

    expect(screen.getByText('1 change not accepted', IN_DRAWER)).toBeOnTheScreen();
  });
});
