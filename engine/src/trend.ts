import { type BankDomain, listBankDomains } from './bank.ts';
import { computeUndecayedMastery } from './mastery.ts';
import { computeMean } from './math.ts';
import { listCorrectProbabilities } from './passForecast.ts';
import { shiftLocalDate } from './time.ts';
import type { Blueprint, ItemSummary, LocalDate, ProgressSummary, StudyDay } from './types.ts';

const DAYS_PER_WEEK = 7;

type DaySnapshot = Pick<StudyDay, 'thetaByDomainId' | 'forecastMeans'>;

export interface TrendInput {
  blueprint: Blueprint;
  bank: readonly ItemSummary[];
  progress: { summary: ProgressSummary; days: Record<LocalDate, DaySnapshot> };
}

/** Scores before decay. The overall scores are null until every domain has been practiced. */
export interface TrendScores {
  estimatedScore: number | null;
  forecastScore: number | null;
  /** Has no entry for a domain that had not been practiced. */
  masteryByDomainId: Record<string, number>;
}

export interface TrendPoint extends TrendScores {
  localDate: LocalDate;
}

function computeDayScores(
  domains: BankDomain[],
  summary: ProgressSummary,
  day: DaySnapshot,
): TrendScores {
  const { domainIds, priorMean } = summary.forecast;
  const masteryByDomainId: Record<string, number> = {};
  let estimatedScore = 0;
  let forecastScore = 0;
  for (const { id, blueprintWeight, itemDifficulties } of domains) {
    const theta = day.thetaByDomainId[id];
    if (theta === undefined) {
      continue;
    }
    const mastery = computeUndecayedMastery(theta, itemDifficulties);
    const ability = day.forecastMeans[domainIds.indexOf(id)] ?? priorMean;
    masteryByDomainId[id] = mastery;
    estimatedScore += blueprintWeight * mastery;
    forecastScore +=
      blueprintWeight * computeMean(listCorrectProbabilities(ability, itemDifficulties));
  }
  if (Object.keys(masteryByDomainId).length < domains.length) {
    return { estimatedScore: null, forecastScore: null, masteryByDomainId };
  }
  return { estimatedScore, forecastScore, masteryByDomainId };
}

function listDaysInOrder(
  days: Record<LocalDate, DaySnapshot>,
): { localDate: LocalDate; day: DaySnapshot }[] {
  return Object.entries(days)
    .map(([localDate, day]) => ({ localDate, day }))
    .sort((first, second) => (first.localDate < second.localDate ? -1 : 1));
}

/** Returns the scores at the end of each day of study, oldest first. */
export function computeScoreTrend({ blueprint, bank, progress }: TrendInput): TrendPoint[] {
  const domains = listBankDomains(blueprint, bank);
  return listDaysInOrder(progress.days).map(({ localDate, day }) => ({
    localDate,
    ...computeDayScores(domains, progress.summary, day),
  }));
}

function subtractScore(score: number | null, baseline: number | null): number | null {
  return score === null || baseline === null ? null : score - baseline;
}

/**
 * Returns the change of each score since a week before `localDate`, or since the first day of
 * study if that is later. Null until there are two days of study.
 */
export function computeWeeklyChange(
  input: TrendInput & { localDate: LocalDate },
): TrendScores | null {
  const days = listDaysInOrder(input.progress.days);
  const baselineDate = shiftLocalDate(input.localDate, -DAYS_PER_WEEK);
  const first = days.filter(entry => entry.localDate <= baselineDate).pop() ?? days[0];
  const last = days[days.length - 1];
  if (!first || !last || days.length < 2) {
    return null;
  }

  const domains = listBankDomains(input.blueprint, input.bank);
  const baseline = computeDayScores(domains, input.progress.summary, first.day);
  const current = computeDayScores(domains, input.progress.summary, last.day);
  const masteryByDomainId: Record<string, number> = {};
  for (const [domainId, mastery] of Object.entries(baseline.masteryByDomainId)) {
    masteryByDomainId[domainId] = (current.masteryByDomainId[domainId] ?? mastery) - mastery;
  }
  return {
    estimatedScore: subtractScore(current.estimatedScore, baseline.estimatedScore),
    forecastScore: subtractScore(current.forecastScore, baseline.forecastScore),
    masteryByDomainId,
  };
}
