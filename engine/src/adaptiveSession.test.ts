import {
  buildBank,
  buildItemAttempt,
  buildItemAttempts,
  buildList,
  buildProgress,
  FIVE_DOMAIN_BLUEPRINT,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import { buildSelectionInput } from '../test/selectionInput.ts';
import type { AdaptiveStepInput } from './adaptiveSession.ts';
import { getElement } from './collections.ts';
import { applyStudyEvent, selectAdaptiveStep } from './index.ts';

const seenItems = buildBank(FIVE_DOMAIN_BLUEPRINT, 2);

function runSession(overrides: Partial<AdaptiveStepInput>) {
  const input = buildSelectionInput({ ...getClock(5), ...overrides });
  return buildList(20, index => {
    const selection = selectAdaptiveStep(input);
    const itemIndex = input.bank.findIndex(({ id }) => id === selection?.itemId);
    const item = getElement(input.bank, itemIndex);
    applyStudyEvent(input.progress, buildItemAttempt(item, getEventTime(5)));
    return { stepNumber: index + 1, domainId: item.domainId, reason: selection?.reason };
  });
}

function listReviewStepNumbers(overrides: Partial<AdaptiveStepInput>) {
  return runSession(overrides)
    .filter(step => step.reason === 'dueReview')
    .map(step => step.stepNumber);
}

it('interleaves 6 due reviews among 20 answers', () => {
  const progress = buildProgress(buildItemAttempts(seenItems, { isCorrect: false }));

  expect(listReviewStepNumbers({ progress })).toEqual([4, 7, 10, 14, 17, 20]);
});

it('fills the review slots with new items when nothing is due', () => {
  const progress = buildProgress(buildItemAttempts(seenItems, { confidence: 'low' }));

  expect(listReviewStepNumbers({ progress })).toEqual([]);
});

it('keeps the review share for cards offered early before the exam', () => {
  const progress = buildProgress(buildItemAttempts(seenItems, { confidence: 'low' }));

  expect(listReviewStepNumbers({ progress, targetDate: '2027-01-10' })).toHaveLength(6);
});

it('keeps reviews inside the focus domain', () => {
  const progress = buildProgress(buildItemAttempts(seenItems, { isCorrect: false }));

  const steps = runSession({ progress, focusDomainId: 'd3' });

  expect(new Set(steps.map(step => step.domainId))).toEqual(new Set(['d3']));
});
