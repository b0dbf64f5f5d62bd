import { MS_PER_DAY } from '../../../engine/src/index.ts';
import { launchTestApp } from '../../../test/launchTestApp';
import { answerQuestion, practiceQuestions, WRONG_DRAFT } from '../../../test/studyActions';
import { startReview } from '../practice/queueThunks';
import { advancePractice } from '../practice/stepThunks';
import { selectReviewQueue } from './selectors';

/** Twenty cards, each missed twice. They are due a day later only under the refitted curve. */
async function launchWithLapsedCards() {
  const app = await launchTestApp({ isPro: true });
  await practiceQuestions(app, 20, WRONG_DRAFT);
  app.clock.advanceTime(3 * MS_PER_DAY);
  await app.store.dispatch(startReview());
  for (let index = 0; index < 20; index += 1) {
    answerQuestion(app, WRONG_DRAFT);
    app.store.dispatch(advancePractice());
  }
  return app;
}

it("counts due cards under today's refit before the day's first answer", async () => {
  const { clock, store } = await launchWithLapsedCards();

  clock.advanceTime(MS_PER_DAY);
  await store.dispatch(startReview());

  expect(selectReviewQueue(store.getState())).toHaveLength(20);
});
