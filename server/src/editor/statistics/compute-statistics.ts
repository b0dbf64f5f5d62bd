import { MIN_CALIBRATION_RESPONSE_COUNT } from '../../../../engine/src/index.ts';
import type { ItemResponses, ResponseGroup } from './statistics.repository.ts';
import type { AnswerShare, ItemStatistics } from './statistics.schemas.ts';

const MAX_LISTED_WRONG_VALUE_COUNT = 4;

interface AnswerResponses extends Pick<AnswerShare, 'answer' | 'isCorrect'> {
  groups: ResponseGroup[];
}

function sumCounts(groups: ResponseGroup[], field: 'count' | 'strongCount'): number {
  return groups.reduce((sum, group) => sum + group[field], 0);
}

/** Lists every choice, or a numeric item's key and its most frequent wrong values. */
function listAnswers({
  choiceKeys,
  correctKeys,
  numericAnswer,
  groups,
}: ItemResponses): AnswerResponses[] {
  if (choiceKeys.length > 0) {
    return choiceKeys.map(key => ({
      answer: key,
      isCorrect: correctKeys.includes(key),
      groups: groups.filter(({ answer }) => Array.isArray(answer) && answer.includes(key)),
    }));
  }
  const wrongAnswers = groups
    .filter(group => !group.isCorrect)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_LISTED_WRONG_VALUE_COUNT)
    .map(group => ({ answer: String(group.answer), isCorrect: false, groups: [group] }));
  const correctGroups = groups.filter(group => group.isCorrect);
  return [
    { answer: String(numericAnswer), isCorrect: true, groups: correctGroups },
    ...wrongAnswers,
  ];
}

/** Returns the distractor that strong learners choose most, if they choose it more than a key. */
function findSuspectedKey(answers: AnswerShare[]): string | null {
  const keyShares = answers
    .filter(answer => answer.isCorrect)
    .map(answer => answer.strongShare ?? 0);
  let suspectedKey: string | null = null;
  let highestShare = Math.min(...keyShares);
  for (const { answer, isCorrect, strongShare } of answers) {
    if (isCorrect || strongShare === null || strongShare <= highestShare) continue;
    suspectedKey = answer;
    highestShare = strongShare;
  }
  return suspectedKey;
}

export function computeStatistics(responses: ItemResponses): ItemStatistics {
  const { groups, calibratedDifficulty } = responses;
  const attemptCount = sumCounts(groups, 'count');
  if (attemptCount === 0) {
    return {
      attemptCount,
      correctShare: null,
      calibratedDifficulty,
      answers: [],
      suspectedKey: null,
    };
  }

  const strongCount = sumCounts(groups, 'strongCount');
  const hasEnoughAttempts = attemptCount >= MIN_CALIBRATION_RESPONSE_COUNT;
  const answers = listAnswers(responses).map(({ answer, isCorrect, groups: answerGroups }) => ({
    answer,
    isCorrect,
    share: sumCounts(answerGroups, 'count') / attemptCount,
    strongShare: hasEnoughAttempts ? sumCounts(answerGroups, 'strongCount') / strongCount : null,
  }));
  const correctCount = sumCounts(
    groups.filter(group => group.isCorrect),
    'count',
  );
  return {
    attemptCount,
    correctShare: correctCount / attemptCount,
    calibratedDifficulty,
    answers,
    suspectedKey: findSuspectedKey(answers),
  };
}
