import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildExam } from '../../../../test/builders';
import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { selectActiveExam } from '../../../store/exams/selectors';

function buildLevel(id: string, levelName: string) {
  return buildExam({
    id,
    tagline: `${levelName} level`,
    family: { name: 'Civil Service', levelName },
  });
}

function launchWithCatalog(enrolledExamIds: string[] = []) {
  const exams = [
    buildExam(),
    buildLevel('cse-pro', 'Professional'),
    buildLevel('cse-subpro', 'Sub-Professional'),
    buildExam({ id: 'sat', country: 'US', tagline: 'College admission' }),
  ];
  return launchTestApp({ exams, enrolledExamIds });
}

it('lists Civil Service once for its two levels', async () => {
  await renderRoute(await launchWithCatalog(), 'Main');

  expect(await screen.findByRole('checkbox', { name: 'Civil Service' })).toHaveTextContent(
    /Professional or Sub-Professional/,
  );
});

it('finds an exam by the words of its description', async () => {
  await renderRoute(await launchWithCatalog(), 'Main');

  await userEvent.paste(await screen.findByRole('searchbox'), ' admission COLLEGE');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('SAT');
});

it('saves several exams, each with its level and date', async () => {
  const app = await launchWithCatalog();
  await renderRoute(app, 'Main');
  await pressWhenEnabled('SAT', 'checkbox');
  await pressWhenEnabled(/^Add exam date/);
  await pressWhenEnabled('January 30, 2027');
  await pressWhenEnabled('Civil Service', 'checkbox');
  await pressWhenEnabled('Sub-Professional', 'radio');

  await pressWhenEnabled('Save 2 exams');

  await waitFor(() =>
    expect(app.account.enrollments).toMatchObject([
      { examId: 'sat', targetDate: '2027-01-30' },
      { examId: 'cse-subpro', targetDate: null },
    ]),
  );
});

it('opens the diagnostic of the first chosen exam', async () => {
  const app = await launchWithCatalog(['pnle']);
  const navigation = await renderRoute(app, 'ExamPicker');
  await pressWhenEnabled('SAT', 'checkbox');
  await pressWhenEnabled('Civil Service', 'checkbox');

  await pressWhenEnabled('Save 2 exams');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('DiagnosticIntro'));
  expect(selectActiveExam(app.store.getState()).id).toBe('sat');
});

it('opens the diagnostic after the first enrollment', async () => {
  const navigation = await renderRoute(await launchWithCatalog(), 'Main');
  await pressWhenEnabled('PNLE', 'checkbox');

  await pressWhenEnabled('Save 1 exam');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('DiagnosticIntro'));
});

it('does not offer an exam that is already added', async () => {
  await renderRoute(await launchWithCatalog(['pnle']), 'ExamPicker');

  expect(await screen.findByRole('checkbox', { name: 'PNLE' })).toBeDisabled();
});

it('keeps the selection when saving fails', async () => {
  const app = await launchWithCatalog();
  await renderRoute(app, 'Main');
  await pressWhenEnabled('PNLE', 'checkbox');
  app.device.setNetworkMode('unresponsive');

  await pressWhenEnabled('Save 1 exam');

  expect(await screen.findByText(/couldn't reach Handa/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'PNLE' })).toBeChecked();
});

it('loads the catalog on a retry', async () => {
  const app = await launchWithCatalog();
  app.device.setNetworkMode('unresponsive');
  await renderRoute(app, 'Main');
  await screen.findByText(/couldn't reach Handa/);
  await act(async () => app.device.setNetworkMode('online'));

  await pressWhenEnabled('Try again');

  expect(await screen.findByRole('heading', { name: 'United States' })).toBeOnTheScreen();
});

it('lets an account without exams reach Settings', async () => {
  await renderRoute(await launchWithCatalog(), 'Main');

  await pressWhenEnabled('Settings');

  expect(await screen.findByRole('button', { name: /^Sign out/ })).toBeOnTheScreen();
});
