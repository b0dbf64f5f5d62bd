import { act, screen } from '@testing-library/react-native';

import { launchTestApp } from '../../test/launchTestApp';
import { renderRoute } from '../../test/renderApp';
import { enrollmentRemoved } from '../store/exams/slice';

it.each(['Bookmarks', 'DiagnosticIntro', 'ReportCard', 'ReviewQueue'] as const)(
  'leaves %s when the last enrollment is removed',
  async routeName => {
    const app = await launchTestApp();
    const navigation = await renderRoute(app, routeName);

    await act(async () => app.store.dispatch(enrollmentRemoved('pnle')));
    await screen.findByRole('checkbox', { name: 'PNLE' });

    expect(navigation.getCurrentRoute()?.name).toBe('Main');
  },
);
