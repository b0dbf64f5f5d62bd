import { applyFirstAttempt, computePriorMean, createForecastState } from '../src/abilityFilter.ts';
import { getElement } from '../src/collections.ts';
import { type computePassForecast, createSeededRandom } from '../src/index.ts';
import { computeDotProduct, computeMean } from '../src/math.ts';
import { listCorrectProbabilities } from '../src/passForecast.ts';
import { buildList } from './builders.ts';
import { sampleNormal } from './sampling.ts';

const EXAM_COUNT = 3_000;

function computeCholeskyFactor(covariance: number[][]): number[][] {
  const factor: number[][] = [];
  for (const covarianceRow of covariance) {
    const row: number[] = [];
    factor.forEach((earlierRow, index) => {
      const residual = getElement(covarianceRow, index) - computeDotProduct(row, earlierRow);
      row.push(residual / getElement(earlierRow, index));
    });
    row.push(Math.sqrt(getElement(covarianceRow, row.length) - computeDotProduct(row, row)));
    factor.push(row);
  }
  return factor;
}

/** Draws abilities from the filter and then every answer of an exam. Each domain is one section. */
export function simulatePassRate(input: Parameters<typeof computePassForecast>[0]): number {
  const { domains, passThreshold, examItemCount } = input;
  const random = createSeededRandom('pass simulation');
  const domainIds = domains.map(domain => domain.id);
  const state = createForecastState(domainIds, computePriorMean(domains, passThreshold));
  for (const attempt of input.firstAttempts) {
    applyFirstAttempt(state, attempt);
  }
  const factor = computeCholeskyFactor(state.covariance);

  const outcomes = buildList(EXAM_COUNT, () => {
    const variates = domains.map(() => sampleNormal(random));
    const sectionPoints = domains.map((domain, index) => {
      const ability =
        getElement(state.means, index) + computeDotProduct(getElement(factor, index), variates);
      const probability = computeMean(listCorrectProbabilities(ability, domain.itemDifficulties));
      const itemCount = Math.round(examItemCount * domain.blueprintWeight);
      return buildList(itemCount, () => Number(random() < probability));
    });
    const hasEveryMinimum = sectionPoints.every(
      points => computeMean(points) >= (input.sectionMinimum ?? 0),
    );
    return Number(hasEveryMinimum && computeMean(sectionPoints.flat()) >= passThreshold);
  });
  return computeMean(outcomes);
}
