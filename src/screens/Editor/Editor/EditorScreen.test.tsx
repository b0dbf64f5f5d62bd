import { screen } from '@testing-library/react-native';

import { launchEditorApp } from '../../../../test/launchEditorApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import type { InboxReport } from '../../../services/api/editorApi';

it('shows an access message once the server has revoked the editor flag', async () => {
  const { app } = await launchEditorApp();
  app.account.user = { ...app.account.user, isEditor: false };

  await renderRoute(app, 'Editor');

  expect(await screen.findByRole('heading', { name: 'Editors only' })).toBeOnTheScreen();
});

it('removes a resolved report from the inbox', async () => {
  const report: InboxReport = {
    id: 'report-1',
    kind: 'item',
    examId: 'pnle',
    itemId: 'pnle-item-0',
    text: 'Which drug?',
    isItemEdited: false,
    reason: 'typo',
    comment: '',
    createdAt: '2027-01-09T12:00:00.000Z',
    resolvedAt: null,
  };
  const { app } = await launchEditorApp({ reports: [report] });
  await renderRoute(app, 'Editor');
  await pressWhenEnabled('Reported questions, 1 open report');

  await pressWhenEnabled('Resolve');

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});
