import { screen, userEvent } from '@testing-library/react-native';

import { buildExam } from '../../../../test/builders';
import { launchTestApp, type TestApp } from '../../../../test/launchTestApp';
import { renderRoute } from '../../../../test/renderApp';
import { practiceQuestions } from '../../../../test/studyActions';

function renderDetail(app: TestApp) {
  return renderRoute(app, 'ExamDetail', { examId: 'pnle' });
}

it('counts the unseen questions of an enrolled exam offline', async () => {
  const app = await launchTestApp();
  app.device.setNetworkMode('offline');
  await practiceQuestions(app, 3);

  await renderDetail(app);

  expect(screen.getByText('147')).toBeOnTheScreen();
});

it('loads an exam that is not enrolled from the catalog', async () => {
  await renderDetail(await launchTestApp({ enrolledExamIds: [] }));

  expect(await screen.findByText('An average of 75% passes.')).toBeOnTheScreen();
});

it('needs a connection for an exam that is not enrolled', async () => {
  const app = await launchTestApp({ enrolledExamIds: [] });
  app.device.setNetworkMode('offline');

  await renderDetail(app);

  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});

it("expands a subject's topics", async () => {
  await renderDetail(await launchTestApp());

  await userEvent.press(screen.getByRole('button', { name: 'Mental Health, 20%' }));

  expect(screen.getByText('Assessment')).toBeOnTheScreen();
});

it('never labels an estimate as official', async () => {
  const exams = [buildExam({ weightBasis: 'estimate', thresholdBasis: 'derived' })];

  await renderDetail(await launchTestApp({ exams }));

  expect(screen.getByText('To pass (estimate)')).toBeOnTheScreen();
  expect(screen.queryByText('Official')).toBeNull();
});

it('says that Handa is not affiliated with the exam body', async () => {
  await renderDetail(await launchTestApp());

  expect(screen.getByText(/not affiliated with or endorsed by Board of Nursing/)).toBeOnTheScreen();
});
