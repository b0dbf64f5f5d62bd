import type { Domain, Exam, Item, User } from '../src/services/api/types';

/** Noon in every test's time zone, New York. */
export const TEST_TIME = Date.parse('2027-01-10T17:00:00Z');

const DOMAIN_NAMES = [
  'Community Health',
  'Mother and Child',
  'Surgery and Fluids',
  'Metabolism',
  'Mental Health',
];

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-bea',
    email: 'bea@example.com',
    displayName: 'Bea',
    isEditor: false,
    disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
    tutorConsentAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

function buildDomains(examId: string): Domain[] {
  return DOMAIN_NAMES.map((name, index) => ({
    id: `${examId}-d${index + 1}`,
    code: `D${index + 1}`,
    name,
    shortName: name,
    sectionCode: null,
    blueprintWeight: 0.2,
    calculator: 'none',
    topics: ['Assessment'],
  }));
}

/** An exam with five equally weighted domains, whose ids are `<id>-d1` to `<id>-d5`. */
export function buildExam({ id = 'pnle', ...overrides }: Partial<Exam> = {}): Exam {
  return {
    id,
    code: id.toUpperCase(),
    name: `${id.toUpperCase()} examination`,
    shortName: id.toUpperCase(),
    country: 'PH',
    tagline: 'Nurses · 5 subjects',
    field: 'nursing',
    family: null,
    authority: 'Board of Nursing',
    edition: '2025',
    taglishEligible: true,
    itemLanguages: ['en'],
    mockItemCount: 25,
    mockMinutes: 30,
    weightBasis: 'official',
    passThreshold: 0.75,
    thresholdBasis: 'official',
    benchmarkName: null,
    bandCuts: [0.6, 0.7, 0.8],
    sectionMinimum: null,
    wrongAnswerPenalty: 0,
    hasPartialCredit: false,
    scaleAggregation: null,
    scoringSummary: 'An average of 75% passes.',
    notes: [],
    notCovered: [],
    hasLabValues: true,
    contentVersion: 1,
    publishedItemCount: 150,
    sections: [],
    domains: buildDomains(id),
    ...overrides,
  };
}

/** A single-choice item whose key is B, "Calcium gluconate". */
export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: 'pnle-item-0',
    revision: 1,
    examId: 'pnle',
    domainId: 'pnle-d1',
    type: 'single',
    topic: 'Assessment',
    stem: 'Which drug should the nurse have ready?',
    passage: null,
    choices: [
      { key: 'A', text: 'Potassium chloride', explanation: 'Potassium is not affected.' },
      { key: 'B', text: 'Calcium gluconate', explanation: 'It reverses hypocalcemia.' },
      { key: 'C', text: 'Levothyroxine', explanation: 'It works over weeks.' },
      { key: 'D', text: 'Propranolol', explanation: 'It treats thyroid storm.' },
    ],
    correctKeys: ['B'],
    numericAnswer: null,
    tolerance: null,
    unit: null,
    rationale: 'Thyroid surgery can injure the parathyroid glands.',
    difficulty: 0,
    ...overrides,
  };
}

/** `exam.publishedItemCount` items, spread evenly over the exam's domains. */
export function buildBank(exam: Exam, overrides: Partial<Item> = {}): Item[] {
  return Array.from({ length: exam.publishedItemCount }, (_, index) =>
    buildItem({
      id: `${exam.id}-item-${index}`,
      examId: exam.id,
      domainId: exam.domains[index % exam.domains.length]?.id,
      ...overrides,
    }),
  );
}
