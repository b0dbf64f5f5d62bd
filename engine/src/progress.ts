import {
  applyFirstAttempt,
  computePriorMean,
  createForecastState,
  ensureDomainIndex,
} from './abilityFilter.ts';
import { listBankDomains } from './bank.ts';
import { getElement } from './collections.ts';
import { DEFAULT_BASE_STABILITY_DAYS } from './forgettingCurve.ts';
import { updateDomainMastery } from './mastery.ts';
import { refitBaseStability } from './refit.ts';
import { buildGradedCard, buildReviewObservation } from './reviewCards.ts';
import { getAnswerGrade } from './stability.ts';
import type {
  AttemptEvent,
  Blueprint,
  ExamProgress,
  FlashcardGradeEvent,
  ItemSummary,
  ProgressSummary,
  SessionKind,
  StudyDay,
  StudyEvent,
} from './types.ts';

export interface StudyEventResult {
  isFirstAttempt: boolean;
  /** The filter's domain mean before an attempt, in logits; null for a flashcard grade. */
  ability: number | null;
}

type CardGrade = Omit<FlashcardGradeEvent, 'id' | 'kind'>;

/** Whether answers in a session of `kind` get feedback at once and count toward the free cap. */
export function isPracticeSession(kind: SessionKind): boolean {
  return kind === 'adaptive' || kind === 'review' || kind === 'custom';
}

function createEmptyProgress(domainIds: string[], priorMean: number): ExamProgress {
  return {
    summary: {
      masteryByDomainId: {},
      forecast: createForecastState(domainIds, priorMean),
      baseStabilityDays: DEFAULT_BASE_STABILITY_DAYS,
      fittedReviewCount: 0,
      totalReviewCount: 0,
      latestLocalDate: null,
    },
    seenItems: {},
    cards: {},
    days: {},
  };
}

export function createExamProgress(
  blueprint: Blueprint,
  bank: readonly ItemSummary[],
): ExamProgress {
  const domainIds = blueprint.domains.map(domain => domain.id);
  const priorMean = computePriorMean(listBankDomains(blueprint, bank), blueprint.passThreshold);
  return createEmptyProgress(domainIds, priorMean);
}

function createStudyDay(): StudyDay {
  return {
    attemptCount: 0,
    correctCount: 0,
    practiceCount: 0,
    reviewCount: 0,
    flashcardCount: 0,
    thetaByDomainId: {},
    forecastMeans: [],
    reviews: [],
  };
}

function applyCardGrade(
  progress: ExamProgress,
  day: StudyDay,
  cardGrade: CardGrade & { guessRate: number },
): void {
  const { cardId, cardSource, grade, guessRate, occurredAt, localDate } = cardGrade;
  const input = { progress, cardId, now: occurredAt, localDate };
  const observation = buildReviewObservation(input, grade, guessRate);
  if (observation) {
    day.reviews.push(observation);
    progress.summary.totalReviewCount += 1;
  }
  progress.cards[cardId] = buildGradedCard(input, cardSource, grade);
}

function applyAttempt(
  progress: ExamProgress,
  day: StudyDay,
  attempt: AttemptEvent,
): StudyEventResult {
  const { masteryByDomainId, forecast } = progress.summary;
  const { itemId, domainId, isCorrect, guessRate, occurredAt, localDate } = attempt;
  const isFirstAttempt = progress.seenItems[itemId] === undefined;
  const hasCard = progress.cards[itemId] !== undefined;
  const ability = getElement(forecast.means, ensureDomainIndex(forecast, domainId));

  masteryByDomainId[domainId] = updateDomainMastery(masteryByDomainId[domainId], attempt);
  if (isFirstAttempt) {
    applyFirstAttempt(forecast, attempt);
  }
  progress.seenItems[itemId] = { lastSeenAt: occurredAt, isMissed: !isCorrect };
  if (hasCard || !isCorrect || attempt.confidence === 'low') {
    const grade = getAnswerGrade(isCorrect);
    applyCardGrade(progress, day, {
      cardId: itemId,
      cardSource: 'item',
      grade,
      guessRate,
      occurredAt,
      localDate,
    });
  }

  day.attemptCount += 1;
  day.correctCount += Number(isCorrect);
  if (isPracticeSession(attempt.sessionKind)) {
    day.practiceCount += 1;
    day.reviewCount += Number(hasCard);
  }
  return { isFirstAttempt, ability };
}

function applyFlashcardGrade(
  progress: ExamProgress,
  day: StudyDay,
  event: FlashcardGradeEvent,
): StudyEventResult {
  applyCardGrade(progress, day, { ...event, guessRate: 0 });
  if (event.cardSource === 'item') {
    progress.seenItems[event.cardId] = {
      lastSeenAt: event.occurredAt,
      isMissed: event.grade === 'again',
    };
  }
  day.flashcardCount += 1;
  return { isFirstAttempt: false, ability: null };
}

/**
 * Mutates `progress` with one event. It touches only `summary` and the event's own entries of
 * `seenItems`, `cards` and `days`, except that it reads earlier days when `isRefitDue`.
 */
export function applyStudyEvent(progress: ExamProgress, event: StudyEvent): StudyEventResult {
  const { summary, days } = progress;
  refitBaseStability(summary, days, event.localDate);
  summary.latestLocalDate = event.localDate;

  const day = days[event.localDate] ?? createStudyDay();
  days[event.localDate] = day;
  const result =
    event.kind === 'attempt'
      ? applyAttempt(progress, day, event)
      : applyFlashcardGrade(progress, day, event);

  for (const [domainId, mastery] of Object.entries(summary.masteryByDomainId)) {
    day.thetaByDomainId[domainId] = mastery.theta;
  }
  day.forecastMeans = [...summary.forecast.means];
  return result;
}

/** Returns a new state, with the forecast prior of `summary`, after `events` in the given order. */
export function replayStudyEvents(
  summary: ProgressSummary,
  events: readonly StudyEvent[],
): ExamProgress {
  const progress = createEmptyProgress(summary.forecast.domainIds, summary.forecast.priorMean);
  for (const event of events) {
    applyStudyEvent(progress, event);
  }
  return progress;
}
