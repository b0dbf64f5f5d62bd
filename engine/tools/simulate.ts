import type { Blueprint } from '../src/index.ts';
import { computeMean, computeSum } from '../src/math.ts';
import { buildBlueprint, buildList } from '../test/builders.ts';
import { toPercent } from './format.ts';
import { simulateFreshExam } from './simulation/freshExam.ts';
import {
  createSimulation,
  type Policy,
  simulateStudyPeriod,
  STUDY_DAY_COUNT,
  type StudyOutcome,
} from './simulation/studyPeriod.ts';

const LEARNER_COUNT = 200;
const EXAMS_PER_LEARNER = 50;
const BANK_SIZES = [200, 1_000];
const BLUEPRINTS: Record<string, Blueprint> = {
  PNLE: buildBlueprint([0.2, 0.2, 0.2, 0.2, 0.2], {
    passThreshold: 0.75,
    bandCuts: [0.6, 0.7, 0.8],
    sectionMinimum: 0.6,
  }),
  ECE: buildBlueprint([0.2, 0.3, 0.2, 0.3], {
    passThreshold: 0.7,
    bandCuts: [0.55, 0.65, 0.75],
    sectionMinimum: 0.7,
  }),
};

interface LearnerOutcome extends StudyOutcome {
  examScore: number;
  passRate: number;
}

function simulateCohort(blueprint: Blueprint, bankSize: number, policy: Policy): LearnerOutcome[] {
  return buildList(LEARNER_COUNT, learnerIndex => {
    const simulation = createSimulation(blueprint, bankSize, `learner ${learnerIndex}`);
    const studyOutcome = simulateStudyPeriod(simulation, policy);
    const exams = buildList(EXAMS_PER_LEARNER, () => simulateFreshExam(simulation));
    return {
      ...studyOutcome,
      examScore: computeMean(exams.map(exam => exam.score)),
      passRate: computeMean(exams.map(exam => Number(exam.hasPassed))),
    };
  });
}

function summarizeCohort(outcomes: LearnerOutcome[]): Record<string, number | null> {
  const computeMeanPercent = (getShare: (outcome: LearnerOutcome) => number): number =>
    toPercent(computeMean(outcomes.map(getShare)));
  const failureRates = outcomes
    .filter(outcome => outcome.readiness.band === 'likelyPassing')
    .map(outcome => 1 - outcome.passRate);
  return {
    'learners told "Likely passing"': failureRates.length,
    'their fresh exams failed (%)':
      failureRates.length > 0 ? toPercent(computeMean(failureRates)) : null,
    'all fresh exams passed (%)': computeMeanPercent(outcome => outcome.passRate),
    'mean fresh exam score (%)': computeMeanPercent(outcome => outcome.examScore),
    'mean forecast (%)': computeMeanPercent(outcome => outcome.readiness.forecast?.score ?? NaN),
    'mean estimated score (%)': computeMeanPercent(
      outcome => outcome.readiness.estimatedScore ?? NaN,
    ),
    'answers per learner': Math.round(computeMean(outcomes.map(outcome => outcome.answerCount))),
    'days without a new item while any remained': computeSum(
      outcomes.map(outcome => outcome.daysWithoutNewItems),
    ),
  };
}

console.log(
  `${LEARNER_COUNT} free learners, ${STUDY_DAY_COUNT} days, ${EXAMS_PER_LEARNER} fresh exams each`,
);
for (const [examName, blueprint] of Object.entries(BLUEPRINTS)) {
  for (const bankSize of BANK_SIZES) {
    const adaptiveSummary = summarizeCohort(simulateCohort(blueprint, bankSize, 'adaptive'));
    const randomSummary = summarizeCohort(simulateCohort(blueprint, bankSize, 'random'));
    const rows = Object.entries(adaptiveSummary).map(([name, adaptive]) => [
      name,
      { adaptive, 'random order': randomSummary[name] },
    ]);
    console.log(`\n${examName} pass rule, bank of ${bankSize} items`);
    console.table(Object.fromEntries(rows));
  }
}
