import { groupByDomainId } from '../../src/bank.ts';
import { computeMean } from '../../src/math.ts';
import { computeAnswerProbability, createItems } from './learnerModel.ts';
import { type Simulation, STUDY_DAY_COUNT } from './studyPeriod.ts';

export interface ExamOutcome {
  score: number;
  hasPassed: boolean;
}

/** Simulates an exam of items that are not in the bank. Each domain is one section. */
export function simulateFreshExam({ blueprint, learner, random }: Simulation): ExamOutcome {
  const answers = createItems(blueprint, blueprint.mockItemCount, random).map(item => {
    const freshItem = { ...item, id: `fresh-${item.id}` };
    const probability = computeAnswerProbability(learner, freshItem, STUDY_DAY_COUNT + 1);
    return { domainId: item.domainId, points: Number(random() < probability) };
  });
  const score = computeMean(answers.map(answer => answer.points));
  const sectionScores = [...groupByDomainId(answers).values()].map(sectionAnswers =>
    computeMean(sectionAnswers.map(answer => answer.points)),
  );
  const hasEveryMinimum = Math.min(...sectionScores) >= (blueprint.sectionMinimum ?? 0);
  return { score, hasPassed: score >= blueprint.passThreshold && hasEveryMinimum };
}
