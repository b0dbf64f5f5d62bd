import { getElement } from '../../src/collections.ts';
import {
  applyStudyEvent,
  assembleTest,
  type Blueprint,
  computeReadiness,
  createExamProgress,
  createSeededRandom,
  type ExamProgress,
  FREE_DAILY_ANSWER_LIMIT,
  type RandomSource,
  type Readiness,
  selectAdaptiveStep,
  type SessionKind,
} from '../../src/index.ts';
import { computeSum } from '../../src/math.ts';
import { buildItemAttempt, getClock, getEventTime } from '../../test/builders.ts';
import {
  computeAnswerProbability,
  createItems,
  createLearner,
  recordStudy,
  type SimulatedItem,
  type SimulatedLearner,
} from './learnerModel.ts';

export const STUDY_DAY_COUNT = 60;
const DAYS_PER_ANSWER = 1 / (24 * 60);

export type Policy = 'adaptive' | 'random';

export interface Simulation {
  blueprint: Blueprint;
  bank: SimulatedItem[];
  itemsById: Map<string, SimulatedItem>;
  learner: SimulatedLearner;
  progress: ExamProgress;
  random: RandomSource;
}

export interface StudyOutcome {
  readiness: Readiness;
  /** Days without a new item although unseen items remained. */
  daysWithoutNewItems: number;
  answerCount: number;
}

/** The same `seed` gives the same learner and bank, so that policies are compared in pairs. */
export function createSimulation(blueprint: Blueprint, bankSize: number, seed: string): Simulation {
  const random = createSeededRandom(seed);
  const learner = createLearner(blueprint, random);
  const bank = createItems(blueprint, bankSize, random);
  const itemsById = new Map(bank.map(item => [item.id, item]));
  return {
    blueprint,
    bank,
    itemsById,
    learner,
    progress: createExamProgress(blueprint, bank),
    random,
  };
}

/** Returns whether the answer was a first attempt. */
function answerItem(
  simulation: Simulation,
  itemId: string,
  { day, sessionKind }: { day: number; sessionKind: SessionKind },
): boolean {
  const { itemsById, learner, progress, random } = simulation;
  const item = itemsById.get(itemId);
  if (!item) {
    throw new RangeError(`itemId must be in the bank, received ${itemId}`);
  }
  const isCorrect = random() < computeAnswerProbability(learner, item, day);
  recordStudy(learner, item, day);
  const attempt = buildItemAttempt(item, { isCorrect, sessionKind, ...getEventTime(day) });
  return applyStudyEvent(progress, attempt).isFirstAttempt;
}

function selectItemId(simulation: Simulation, policy: Policy, day: number): string | null {
  const { blueprint, bank, progress, random } = simulation;
  if (policy === 'adaptive') {
    const input = { blueprint, bank, progress, candidates: bank, random, targetDate: null };
    return selectAdaptiveStep({ ...input, ...getClock(day) })?.itemId ?? null;
  }
  const unseenItems = bank.filter(item => progress.seenItems[item.id] === undefined);
  const items = unseenItems.length > 0 ? unseenItems : bank;
  return getElement(items, Math.floor(random() * items.length)).id;
}

/** Answers up to the free cap and returns the number of new items. */
export function simulateDay(simulation: Simulation, policy: Policy, dayIndex: number): number {
  let newItemCount = 0;
  for (let answerIndex = 0; answerIndex < FREE_DAILY_ANSWER_LIMIT; answerIndex += 1) {
    const day = dayIndex + answerIndex * DAYS_PER_ANSWER;
    const itemId = selectItemId(simulation, policy, day);
    if (itemId === null) {
      break;
    }
    newItemCount += Number(answerItem(simulation, itemId, { day, sessionKind: 'adaptive' }));
  }
  return newItemCount;
}

/** Runs the diagnostic and then `STUDY_DAY_COUNT` days of a free learner's practice. */
export function simulateStudyPeriod(simulation: Simulation, policy: Policy): StudyOutcome {
  const { blueprint, bank, progress, random } = simulation;
  const { itemIds } = assembleTest({ blueprint, bank, seenItems: {}, kind: 'diagnostic', random });
  for (const itemId of itemIds) {
    answerItem(simulation, itemId, { day: 0, sessionKind: 'diagnostic' });
  }

  let daysWithoutNewItems = 0;
  for (let dayIndex = 1; dayIndex <= STUDY_DAY_COUNT; dayIndex += 1) {
    const hasUnseenItems = Object.keys(progress.seenItems).length < bank.length;
    const newItemCount = simulateDay(simulation, policy, dayIndex);
    if (hasUnseenItems && newItemCount === 0) {
      daysWithoutNewItems += 1;
    }
  }
  const { now } = getClock(STUDY_DAY_COUNT + 1);
  return {
    readiness: computeReadiness({ blueprint, bank, progress, now }),
    daysWithoutNewItems,
    answerCount: computeSum(Object.values(progress.days).map(day => day.attemptCount)),
  };
}
