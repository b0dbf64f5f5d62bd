import {
  applyLikelyPassingRule,
  getBand,
  isBelowMinimum,
  MIN_BAND_ATTEMPT_COUNT,
} from './bands.ts';
import { computePartialCredit, gradeAnswer, isAnswerValid } from './grading.ts';
import { computeSum } from './math.ts';
import {
  combineScaledRanges,
  computeShareRange,
  scaleShareRange,
  type ScoreRange,
} from './scoreRange.ts';
import type {
  AdjustedScore,
  TestDomainResult,
  TestResult,
  TestSectionResult,
} from './testResult.ts';
import type { Answer, AnswerKey, Blueprint } from './types.ts';

export interface TestScoringInput {
  blueprint: Blueprint;
  /** Every item of the test, answered or not. */
  items: readonly (AnswerKey & { id: string; domainId: string })[];
  answers: readonly { itemId: string; answer: Answer }[];
  /** From `computeReadiness` after the test's attempts are applied; null without a forecast. */
  passProbability: number | null;
}

interface GradedItem {
  domainId: string;
  outcome: 'correct' | 'wrong' | 'unanswered';
  partialCredit: number;
}

function gradeItems({ items, answers }: TestScoringInput): GradedItem[] {
  const answerByItemId = new Map(answers.map(({ itemId, answer }) => [itemId, answer]));
  return items.map(item => {
    const { domainId } = item;
    const answer = answerByItemId.get(item.id);
    if (answer === undefined || !isAnswerValid(item, answer)) {
      return { domainId, outcome: 'unanswered', partialCredit: 0 };
    }
    const outcome = gradeAnswer(item, answer) ? 'correct' : 'wrong';
    return { domainId, outcome, partialCredit: computePartialCredit(item, answer) };
  });
}

function countOutcome(items: GradedItem[], outcome: GradedItem['outcome']): number {
  return items.filter(item => item.outcome === outcome).length;
}

function scoreDomains(blueprint: Blueprint, gradedItems: GradedItem[]): TestDomainResult[] {
  const results = [];
  for (const { id: domainId } of blueprint.domains) {
    const items = gradedItems.filter(item => item.domainId === domainId);
    const itemCount = items.length;
    if (itemCount === 0) {
      continue;
    }
    const correctCount = countOutcome(items, 'correct');
    const score = correctCount / itemCount;
    const band = itemCount >= MIN_BAND_ATTEMPT_COUNT ? getBand(score, blueprint.bandCuts) : null;
    results.push({ domainId, itemCount, correctCount, score, band });
  }
  return results;
}

function scoreSections(blueprint: Blueprint, gradedItems: GradedItem[]): TestSectionResult[] {
  const { scaleAggregation, sectionMinimum } = blueprint;
  const sectionCodeByDomainId = new Map(
    blueprint.domains.map(({ id, sectionCode }) => [id, sectionCode]),
  );
  const results = [];
  for (const { code, scaleAnchors } of blueprint.sections) {
    const items = gradedItems.filter(item => sectionCodeByDomainId.get(item.domainId) === code);
    if (items.length === 0) {
      continue;
    }
    const correctCount = countOutcome(items, 'correct');
    const range = computeShareRange(correctCount, items.length);
    results.push({
      code,
      itemCount: items.length,
      correctCount,
      score: range.score,
      isBelowMinimum: isBelowMinimum(range.score, sectionMinimum),
      scaledScore:
        scaleAnchors && scaleAggregation
          ? scaleShareRange(range, scaleAnchors, scaleAggregation)
          : null,
    });
  }
  return results;
}

function computeAdjustedScore(
  { hasPartialCredit, wrongAnswerPenalty }: Blueprint,
  items: GradedItem[],
): AdjustedScore | null {
  if (items.length === 0 || (!hasPartialCredit && wrongAnswerPenalty === 0)) {
    return null;
  }
  const credit = hasPartialCredit
    ? computeSum(items.map(item => item.partialCredit))
    : countOutcome(items, 'correct');
  const points = Math.max(0, credit - wrongAnswerPenalty * countOutcome(items, 'wrong'));
  return {
    rule: hasPartialCredit ? 'partialCredit' : 'penalty',
    points,
    score: points / items.length,
  };
}

function computeScaledTotal(
  blueprint: Blueprint,
  sections: TestSectionResult[],
): ScoreRange | null {
  const ranges = sections.flatMap(section => section.scaledScore ?? []);
  const hasEverySection = ranges.length > 0 && ranges.length === blueprint.sections.length;
  if (!blueprint.scaleAggregation || !hasEverySection) {
    return null;
  }
  return combineScaledRanges(ranges, blueprint.scaleAggregation);
}

/** Scores a diagnostic or a mock. */
export function scoreTest(input: TestScoringInput): TestResult {
  const { blueprint, passProbability } = input;
  const items = gradeItems(input);
  const correctCount = countOutcome(items, 'correct');
  const range = computeShareRange(correctCount, items.length);
  const domains = scoreDomains(blueprint, items);
  const sections = scoreSections(blueprint, items);
  const hasEnoughData = domains.length > 0 && domains.every(domain => domain.band !== null);
  const band = hasEnoughData ? getBand(range.score, blueprint.bandCuts) : null;
  const hasSectionBelowMinimum = sections.some(section => section.isBelowMinimum);
  return {
    ...range,
    ...applyLikelyPassingRule(
      { band, loweredReason: null },
      passProbability,
      hasSectionBelowMinimum,
    ),
    itemCount: items.length,
    correctCount,
    wrongCount: countOutcome(items, 'wrong'),
    unansweredCount: countOutcome(items, 'unanswered'),
    passThreshold: blueprint.passThreshold,
    bandCuts: [...blueprint.bandCuts],
    sectionMinimum: blueprint.sectionMinimum,
    domains,
    sections,
    adjustedScore: computeAdjustedScore(blueprint, items),
    scaledScore: computeScaledTotal(blueprint, sections),
  };
}
