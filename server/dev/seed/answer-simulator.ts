import { type Answer, type Confidence, createSeededRandom } from '../../../engine/src/index.ts';
import type { Exam } from '../../src/exams/exams.schemas.ts';
import type { Item } from '../../src/items/items.schemas.ts';
import { buildCorrectAnswer, buildWrongAnswer } from './build-answer.ts';

/** Added to the accuracy of each domain in turn, so that a learner has strong and weak ones. */
const DOMAIN_ACCURACY_OFFSETS = [-0.04, 0.1, 0.06, 0.01, -0.13];
const MIN_ANSWER_MS = 25_000;
export const MAX_ANSWER_MS = 55_000;

export interface SimulatedAnswer {
  answer: Answer;
  confidence: Confidence | null;
  msTaken: number;
}

/** `accuracy` is the share of correct answers, from 0 to 1. */
export type AnswerSimulator = (item: Item, accuracy: number) => SimulatedAnswer;

const CONFIDENCE_WHEN_CORRECT = [
  'high',
  'high',
  'high',
  'high',
  'mid',
  'mid',
  'mid',
  'low',
  null,
] as const;
const CONFIDENCE_WHEN_WRONG = ['high', 'mid', 'mid', 'low', 'low', 'low', null] as const;

export function createAnswerSimulator(exam: Exam): AnswerSimulator {
  const random = createSeededRandom(exam.id);
  // Accumulating the accuracy instead of sampling it keeps a short history on its intended trend.
  const creditByDomainId = new Map<string, number>();

  return (item, accuracy) => {
    const domainIndex = exam.domains.findIndex(domain => domain.id === item.domainId);
    const offset = DOMAIN_ACCURACY_OFFSETS[domainIndex % DOMAIN_ACCURACY_OFFSETS.length] ?? 0;
    const credit = (creditByDomainId.get(item.domainId) ?? 0.5) + accuracy + offset;
    const isCorrect = credit >= 1;
    creditByDomainId.set(item.domainId, isCorrect ? credit - 1 : credit);

    const confidences = isCorrect ? CONFIDENCE_WHEN_CORRECT : CONFIDENCE_WHEN_WRONG;
    return {
      answer: isCorrect ? buildCorrectAnswer(item) : buildWrongAnswer(item),
      confidence: confidences[Math.floor(random() * confidences.length)] ?? null,
      msTaken: Math.round(MIN_ANSWER_MS + random() * (MAX_ANSWER_MS - MIN_ANSWER_MS)),
    };
  };
}
