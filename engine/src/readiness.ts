import {
  applyLikelyPassingRule,
  type BandResult,
  getLowerBand,
  isBelowMinimum,
  MIN_BAND_ATTEMPT_COUNT,
  NO_BAND,
} from './bands.ts';
import { type BankDomain, listBankDomains } from './bank.ts';
import { computeDisplayedMastery, listWeakDomainIds } from './mastery.ts';
import { clampValue, computeDotProduct } from './math.ts';
import { computeForecastFromState, type PassForecast } from './passForecast.ts';
import type { Blueprint, ExamProgress, ForecastState, ItemSummary, Timestamp } from './types.ts';

const MIN_DISPLAYED_PROBABILITY = 0.05;
const MAX_DISPLAYED_PROBABILITY = 0.95;

export interface ReadinessInput {
  blueprint: Blueprint;
  bank: readonly ItemSummary[];
  progress: Pick<ExamProgress, 'summary'>;
  now: Timestamp;
}

export interface DomainReadiness extends BandResult {
  domainId: string;
  /** Null for a domain that was never practiced. */
  mastery: number | null;
  forecastScore: number | null;
  attemptCount: number;
  lastPracticedAt: Timestamp | null;
}

export interface ReadinessForecast extends PassForecast {
  displayedPassProbability: number;
  sectionCodesBelowMinimum: string[];
}

export interface Readiness extends BandResult {
  /** In blueprint order. */
  domains: DomainReadiness[];
  /** Null until every domain has a band. */
  estimatedScore: number | null;
  /** Null until every domain has `MIN_BAND_ATTEMPT_COUNT` first attempts. */
  forecast: ReadinessForecast | null;
  /** Weakest first. */
  weakDomainIds: string[];
}

function computeReadinessForecast(
  blueprint: Blueprint,
  domains: BankDomain[],
  state: ForecastState,
): ReadinessForecast | null {
  const counts = domains.map(
    ({ id }) => state.firstAttemptCounts[state.domainIds.indexOf(id)] ?? 0,
  );
  if (counts.some(count => count < MIN_BAND_ATTEMPT_COUNT)) {
    return null;
  }

  const { passThreshold, sectionMinimum, mockItemCount: examItemCount } = blueprint;
  const forecast = computeForecastFromState(state, {
    domains,
    passThreshold,
    sectionMinimum,
    examItemCount,
  });
  return {
    ...forecast,
    displayedPassProbability: clampValue(
      forecast.passProbability,
      MIN_DISPLAYED_PROBABILITY,
      MAX_DISPLAYED_PROBABILITY,
    ),
    sectionCodesBelowMinimum: forecast.sectionScores
      .filter(section => isBelowMinimum(section.score, sectionMinimum))
      .map(section => section.code),
  };
}

function computeDomainReadiness(
  { blueprint, progress, now }: ReadinessInput,
  domain: BankDomain,
  forecastScore: number | null,
): DomainReadiness {
  const state = progress.summary.masteryByDomainId[domain.id];
  const mastery = computeDisplayedMastery(state, domain.itemDifficulties, now);
  const attemptCount = state?.attemptCount ?? 0;
  const hasBand = mastery !== null && attemptCount >= MIN_BAND_ATTEMPT_COUNT;
  return {
    domainId: domain.id,
    mastery,
    forecastScore,
    attemptCount,
    lastPracticedAt: state?.lastPracticedAt ?? null,
    ...(hasBand ? getLowerBand(mastery, forecastScore ?? mastery, blueprint.bandCuts) : NO_BAND),
  };
}

function getOverallBand(
  estimatedScore: number | null,
  forecast: ReadinessForecast | null,
  bandCuts: number[],
): BandResult {
  if (estimatedScore === null || forecast === null) {
    return NO_BAND;
  }
  return applyLikelyPassingRule(
    getLowerBand(estimatedScore, forecast.score, bandCuts),
    forecast.passProbability,
    forecast.sectionCodesBelowMinimum.length > 0,
  );
}

export function computeReadiness(input: ReadinessInput): Readiness {
  const { blueprint, bank, progress, now } = input;
  const bankDomains = listBankDomains(blueprint, bank);
  const forecast = computeReadinessForecast(blueprint, bankDomains, progress.summary.forecast);
  const domains = bankDomains.map((domain, index) =>
    computeDomainReadiness(input, domain, forecast?.domainScores[index] ?? null),
  );
  const weightedMastery = computeDotProduct(
    bankDomains.map(domain => domain.blueprintWeight),
    domains.map(domain => domain.mastery ?? 0),
  );
  const estimatedScore = domains.every(domain => domain.band !== null) ? weightedMastery : null;
  return {
    domains,
    estimatedScore,
    forecast,
    weakDomainIds: listWeakDomainIds(bankDomains, progress.summary, now),
    ...getOverallBand(estimatedScore, forecast, blueprint.bandCuts),
  };
}
