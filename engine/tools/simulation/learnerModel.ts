// The simulated learners break the engine's assumptions: they guess, items differ in
// discrimination, authored difficulties are noisy, and memory decays by a power law (ACT-R).
import { getElement } from '../../src/collections.ts';
import {
  allocateByBlueprint,
  AUTHORED_DIFFICULTY,
  type Blueprint,
  type ItemSummary,
  type RandomSource,
} from '../../src/index.ts';
import { computeSum } from '../../src/math.ts';
import { buildItem, buildList } from '../../test/builders.ts';
import { sampleNormal } from '../../test/sampling.ts';

const GUESS_RATE = 0.25;
const CONCEPTS_PER_DOMAIN = 30;
const { easy, medium, hard } = AUTHORED_DIFFICULTY;
const DIFFICULTY_CYCLE = [easy, medium, hard, medium];

// Logits.
const DIFFICULTY_LABEL_DEVIATION = 0.8;
const INITIAL_ABILITY_MEAN = -0.3;
const LEARNER_ABILITY_DEVIATION = 0.8;
const DOMAIN_ABILITY_DEVIATION = 0.4;
const MEDIAN_CONCEPT_GAIN = 1.2;

const LOG_NORMAL_DEVIATION = 0.3;
const MEDIAN_DECAY_EXPONENT = 0.5;
/** Keeps the strength of a trace finite at the moment of study. */
const MIN_TRACE_AGE_DAYS = 0.01;

export interface SimulatedItem extends ItemSummary {
  conceptId: string;
  trueDifficulty: number;
  discrimination: number;
}

export interface SimulatedLearner {
  abilityByDomainId: Map<string, number>;
  /** Logits gained on every item of a fully learned concept. */
  conceptGain: number;
  decayExponent: number;
  /** The days on which each item id and each concept id was studied. */
  studyDaysById: Map<string, number[]>;
}

function sampleLogNormal(median: number, random: RandomSource): number {
  return median * Math.exp(LOG_NORMAL_DEVIATION * sampleNormal(random));
}

export function createItems(
  blueprint: Blueprint,
  itemCount: number,
  random: RandomSource,
): SimulatedItem[] {
  const weights = blueprint.domains.map(domain => domain.blueprintWeight);
  const counts = allocateByBlueprint(weights, itemCount);
  return blueprint.domains.flatMap(({ id: domainId }, domainIndex) =>
    buildList(getElement(counts, domainIndex), index => {
      const difficulty = getElement(DIFFICULTY_CYCLE, index % DIFFICULTY_CYCLE.length);
      return {
        conceptId: `concept-${domainId}-${Math.floor(random() * CONCEPTS_PER_DOMAIN)}`,
        trueDifficulty: difficulty + DIFFICULTY_LABEL_DEVIATION * sampleNormal(random),
        discrimination: sampleLogNormal(1, random),
        ...buildItem({ id: `${domainId}-${index}`, domainId, difficulty }),
      };
    }),
  );
}

export function createLearner(blueprint: Blueprint, random: RandomSource): SimulatedLearner {
  const ability = INITIAL_ABILITY_MEAN + LEARNER_ABILITY_DEVIATION * sampleNormal(random);
  return {
    abilityByDomainId: new Map(
      blueprint.domains.map(({ id }) => [
        id,
        ability + DOMAIN_ABILITY_DEVIATION * sampleNormal(random),
      ]),
    ),
    conceptGain: sampleLogNormal(MEDIAN_CONCEPT_GAIN, random),
    decayExponent: sampleLogNormal(MEDIAN_DECAY_EXPONENT, random),
    studyDaysById: new Map(),
  };
}

/** The probability of recalling an item or a concept, from the sum of its decaying traces. */
function computeRecall(learner: SimulatedLearner, id: string, day: number): number {
  const traceStrengths = (learner.studyDaysById.get(id) ?? []).map(
    studyDay => Math.max(MIN_TRACE_AGE_DAYS, day - studyDay) ** -learner.decayExponent,
  );
  const recallOdds = computeSum(traceStrengths) ** 2;
  return recallOdds / (1 + recallOdds);
}

/** The learner recalls the item's key, or else solves the item, or else guesses. */
export function computeAnswerProbability(
  learner: SimulatedLearner,
  item: SimulatedItem,
  day: number,
): number {
  const conceptGain = learner.conceptGain * computeRecall(learner, item.conceptId, day);
  const ability = (learner.abilityByDomainId.get(item.domainId) ?? 0) + conceptGain;
  const unsolvedProbability =
    1 / (1 + Math.exp(item.discrimination * (ability - item.trueDifficulty)));
  return 1 - (1 - computeRecall(learner, item.id, day)) * unsolvedProbability * (1 - GUESS_RATE);
}

export function recordStudy(learner: SimulatedLearner, item: SimulatedItem, day: number): void {
  for (const id of [item.id, item.conceptId]) {
    learner.studyDaysById.set(id, [...(learner.studyDaysById.get(id) ?? []), day]);
  }
}
