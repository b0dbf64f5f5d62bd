import { MS_PER_DAY } from '../../../engine/src/index.ts';
import { buildExam } from '../../../test/builders';
import { launchSecondDevice, launchTestApp } from '../../../test/launchTestApp';
import { answerQuestion, practiceQuestions } from '../../../test/studyActions';
import { startDomainPractice } from '../practice/adaptiveThunks';
import { advancePractice } from '../practice/stepThunks';
import { flushOutbox, synchronize } from '../sync/thunks';
import { startTest } from '../testRuns/thunks';

async function practiceInRuns(app, runCount) {
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    await app.store.dispatch(synchronize());
    await practiceQuestions(app, 20);
  }
  await app.store.dispatch(synchronize());
}

it('serves every other question of the bank while the diagnostic is paused', async () => {
  const app = await launchTestApp({ isPro: true });
  await app.store.dispatch(startTest({ examId: 'pnle', kind: 'diagnostic' }));

  await practiceInRuns(app, 5);

  expect(Object.keys(app.store.getState().progress.byExamId.pnle.seenItems)).toHaveLength(90);
});

it('does not download cached repeats again when the bank is used up', async () => {
  const app = await launchTestApp({ isPro: true });
  await practiceInRuns(app, 8);
  app.clock.advanceTime(8 * MS_PER_DAY);
  const secondApp = await launchSecondDevice(app);
  app.api.requestLog.length = 0;

  await practiceQuestions(secondApp, 2);
  await secondApp.store.dispatch(flushOutbox());

  expect(app.api.requestLog).not.toContain('get /items/next');
});

it('ends practice in one domain when that domain has nothing left', async () => {
  const app = await launchTestApp({ exams: [buildExam({ publishedItemCount: 5 })] });
  await app.store.dispatch(startDomainPractice('pnle-d2'));
  answerQuestion(app);

  app.store.dispatch(advancePractice());

  expect(app.store.getState().practice.run.ending.reason).toBe('nothingLeft');
});
