import type { ExamFile } from '../../src/content/content.schemas.ts';
import { buildDomainId, type ExamSource } from '../../src/content/read-content.ts';
import type { ItemContent } from '../../src/items/items.schemas.ts';

/** Philippine and eligible for Taglish. Its domains are `nursing-a`, `nursing-b` and `nursing-c`. */
export const EXAM_ID = 'nursing';
/** The same blueprint for the United States. */
export const OTHER_EXAM_ID = 'admission';
/** Has no items. */
export const EMPTY_EXAM_ID = 'empty';

const ITEMS_PER_DOMAIN = 50;

/** By default a single-choice item of difficulty 0 whose key is `A`. */
export function buildItemContent(overrides: Partial<ItemContent> = {}): ItemContent {
  return {
    domainId: 'nursing-a',
    type: 'single',
    topic: 'Electrolytes',
    stem: 'What treats acute hypocalcemia?',
    passage: null,
    choices: [
      { key: 'A', text: 'Calcium gluconate', explanation: 'It replaces calcium.' },
      { key: 'B', text: 'Potassium chloride', explanation: 'It replaces potassium.' },
      { key: 'C', text: 'Levothyroxine', explanation: 'It replaces thyroid hormone.' },
      { key: 'D', text: 'Propranolol', explanation: 'It slows the pulse.' },
    ],
    correctKeys: ['A'],
    numericAnswer: null,
    tolerance: null,
    unit: null,
    rationale: 'Intravenous calcium reverses hypocalcemia before tetany develops.',
    difficulty: 0,
    ...overrides,
  };
}

function buildDomain(
  code: string,
  sectionCode: string,
  blueprintWeight: number,
): ExamFile['domains'][number] {
  const name = `Domain ${code}`;
  return {
    code,
    name,
    shortName: name,
    sectionCode,
    blueprintWeight,
    calculator: 'none',
    topics: ['Electrolytes'],
  };
}

export function buildExamSource(
  overrides: Partial<ExamFile> = {},
  itemsPerDomain = ITEMS_PER_DOMAIN,
): ExamSource {
  const exam: ExamFile = {
    code: 'NURSING',
    sortOrder: 1,
    name: 'Nursing Examination',
    shortName: 'Nursing',
    country: 'PH',
    tagline: 'Nurses · 3 subjects',
    field: 'nursing',
    family: null,
    authority: 'Board of Examiners',
    edition: '2027',
    taglishEligible: true,
    itemLanguages: ['en'],
    mockItemCount: 30,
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
    scoringSummary: 'You pass with 75%.',
    notes: [],
    notCovered: [],
    hasLabValues: false,
    sections: [
      { code: 'P1', name: 'Paper 1', itemCount: 16, minutes: 20, scaleAnchors: null },
      { code: 'P2', name: 'Paper 2', itemCount: 10, minutes: 10, scaleAnchors: null },
    ],
    domains: [
      buildDomain('A', 'P1', 0.5),
      buildDomain('B', 'P1', 0.3),
      buildDomain('C', 'P2', 0.2),
    ],
    ...overrides,
  };
  const examId = exam.code.toLowerCase();
  const items = exam.domains.flatMap(({ code }) => {
    const domainId = buildDomainId(examId, code);
    return Array.from({ length: itemsPerDomain }, (_, index) => {
      const externalId = `${domainId}-${String(index + 1).padStart(3, '0')}`;
      return {
        externalId,
        status: 'published' as const,
        content: buildItemContent({ domainId, stem: `Question ${externalId}` }),
      };
    });
  });
  return { examId, exam, items };
}

export const FIXTURE_EXAMS = [
  buildExamSource(),
  buildExamSource({
    code: 'ADMISSION',
    sortOrder: 2,
    name: 'Admission Test',
    shortName: 'Admission',
    field: 'admission',
    country: 'US',
    taglishEligible: false,
  }),
  buildExamSource({ code: 'EMPTY', sortOrder: 3 }, 0),
];
