import {
  type AnswerKey,
  applyStudyEvent,
  type AttemptEvent,
  AUTHORED_DIFFICULTY,
  type Blueprint,
  createExamProgress,
  type ExamProgress,
  type FlashcardGradeEvent,
  type ItemSummary,
  type LocalDate,
  MS_PER_DAY,
  shiftLocalDate,
  type StudyEvent,
  type Timestamp,
} from '../src/index.ts';

const START_DATE = '2027-01-01';

/** The time and the UTC date `day` days after midnight on 2027-01-01. */
export function getClock(day: number): { now: Timestamp; localDate: LocalDate } {
  return {
    now: Date.parse(START_DATE) + Math.round(day * MS_PER_DAY),
    localDate: shiftLocalDate(START_DATE, Math.floor(day)),
  };
}

export function getEventTime(day: number): Pick<StudyEvent, 'occurredAt' | 'localDate'> {
  const { now, localDate } = getClock(day);
  return { occurredAt: now, localDate };
}

/** Domains are named `d0`, `d1` and so on, and each is a section of its own: `s0`, `s1`. */
export function buildBlueprint(weights: number[], overrides: Partial<Blueprint> = {}): Blueprint {
  return {
    domains: weights.map((blueprintWeight, index) => ({
      id: `d${index}`,
      blueprintWeight,
      sectionCode: `s${index}`,
    })),
    sections: weights.map((_, index) => ({
      code: `s${index}`,
      itemCount: 100,
      minutes: 120,
      scaleAnchors: null,
    })),
    mockItemCount: 100,
    mockMinutes: 120,
    passThreshold: 0.75,
    bandCuts: [0.6, 0.7, 0.8],
    sectionMinimum: null,
    wrongAnswerPenalty: 0,
    hasPartialCredit: false,
    scaleAggregation: null,
    ...overrides,
  };
}

export const FIVE_DOMAIN_BLUEPRINT = buildBlueprint([0.2, 0.2, 0.2, 0.2, 0.2]);

export function buildList<T>(length: number, buildElement: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => buildElement(index));
}

export function buildItem(overrides: Partial<ItemSummary> = {}): ItemSummary {
  return {
    id: 'd0-0',
    revision: 1,
    domainId: 'd0',
    difficulty: AUTHORED_DIFFICULTY.medium,
    passageId: null,
    isFlashcardEligible: true,
    ...overrides,
  };
}

/** Items are named `<domain id>-<index>`. */
export function buildBank(blueprint: Blueprint, itemsPerDomain: number): ItemSummary[] {
  return blueprint.domains.flatMap(({ id: domainId }) =>
    buildList(itemsPerDomain, index => buildItem({ id: `${domainId}-${index}`, domainId })),
  );
}

export function buildAnswerKey(overrides: Partial<AnswerKey> = {}): AnswerKey {
  return {
    type: 'single',
    choices: [{ key: 'A' }, { key: 'B' }, { key: 'C' }, { key: 'D' }],
    correctKeys: ['A'],
    numericAnswer: null,
    tolerance: null,
    ...overrides,
  };
}

const START_EVENT_TIME = getEventTime(0);

export function buildAttempt(overrides: Partial<AttemptEvent> = {}): AttemptEvent {
  return {
    kind: 'attempt',
    id: 'attempt',
    ...START_EVENT_TIME,
    itemId: 'd0-0',
    domainId: 'd0',
    difficulty: 0,
    guessRate: 0.25,
    isCorrect: true,
    confidence: null,
    sessionKind: 'adaptive',
    ...overrides,
  };
}

export function buildItemAttempt(
  item: ItemSummary,
  overrides: Partial<AttemptEvent> = {},
): AttemptEvent {
  const { id: itemId, domainId, difficulty } = item;
  return buildAttempt({ itemId, domainId, difficulty, ...overrides });
}

export function buildItemAttempts(
  items: ItemSummary[],
  overrides: Partial<AttemptEvent> = {},
): AttemptEvent[] {
  return items.map(item => buildItemAttempt(item, overrides));
}

export function buildFlashcardGrade(
  overrides: Partial<FlashcardGradeEvent> = {},
): FlashcardGradeEvent {
  return {
    kind: 'flashcardGrade',
    id: 'grade',
    ...START_EVENT_TIME,
    cardId: 'flashcard',
    cardSource: 'flashcard',
    grade: 'good',
    ...overrides,
  };
}

export function buildProgress(
  events: StudyEvent[] = [],
  blueprint: Blueprint = FIVE_DOMAIN_BLUEPRINT,
): ExamProgress {
  const progress = createExamProgress(blueprint, []);
  for (const event of events) {
    applyStudyEvent(progress, event);
  }
  return progress;
}
