import { getElement } from '../../src/collections.ts';
import { clampValue, computeCorrectProbability } from '../../src/index.ts';

const ITERATION_COUNT = 30;
const MAX_STEP_LOGITS = 1;
/** A weak prior around 0 logits keeps the estimate for a perfect or zero score finite. */
const PRIOR_VARIANCE = 9;

/** One Newton step. A success is a correct answer for an ability, a wrong one for a difficulty. */
function updateParameter(
  parameter: number,
  successCount: number,
  opposingParameters: number[],
): number {
  let gradient = successCount - parameter / PRIOR_VARIANCE;
  let information = 1 / PRIOR_VARIANCE;
  for (const opposingParameter of opposingParameters) {
    const probability = computeCorrectProbability(parameter, opposingParameter);
    gradient -= probability;
    information += probability * (1 - probability);
  }
  return parameter + clampValue(gradient / information, -MAX_STEP_LOGITS, MAX_STEP_LOGITS);
}

/** Returns each item's difficulty by joint estimation of the Rasch model. */
export function estimateDifficulties(candidates: boolean[][]): number[] {
  const correctCounts = candidates.map(responses => responses.filter(Boolean).length);
  const wrongCounts = getElement(candidates, 0).map(
    (_, itemIndex) => candidates.filter(responses => !responses[itemIndex]).length,
  );
  let abilities = correctCounts.map(() => 0);
  let difficulties = wrongCounts.map(() => 0);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    abilities = abilities.map((ability, index) =>
      updateParameter(ability, getElement(correctCounts, index), difficulties),
    );
    difficulties = difficulties.map((difficulty, index) =>
      updateParameter(difficulty, getElement(wrongCounts, index), abilities),
    );
  }
  return difficulties;
}
