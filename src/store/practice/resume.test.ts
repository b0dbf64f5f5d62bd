import { buildExam } from '../../../test/builders';
import { launchTestApp } from '../../../test/launchTestApp';
import { practiceQuestions } from '../../../test/studyActions';
import { startTest } from '../testRuns/thunks';
import { startAdaptivePractice } from './adaptiveThunks';
import { endPractice } from './stepThunks';

it("leaves the time that the app was closed out of a resumed run's duration", async () => {
  const app = await launchTestApp();
  await practiceQuestions(app, 2);
  app.clock.advanceTime(3_600_000);

  await app.store.dispatch(startAdaptivePractice());
  app.store.dispatch(endPractice());

  const { startedAt, ending } = app.store.getState().practice.run;
  expect(ending.endedAt - startedAt).toBe(20_000);
});

it('does not resume at a question that a running test contains', async () => {
  const { store } = await launchTestApp({ exams: [buildExam({ publishedItemCount: 60 })] });
  await store.dispatch(startAdaptivePractice());

  await store.dispatch(startTest({ examId: 'pnle', kind: 'diagnostic' }));

  expect(await store.dispatch(startAdaptivePractice())).toBe('nothingLeft');
});
