import type { ItemContent } from '../../../src/items/items.schemas.ts';
import type { PromptQuestion, TutorPrompt } from '../../../src/tutor/tutor-model.ts';

export const NURSING_EXAM = { id: 'pnle', name: 'Philippine Nurse Licensure Examination' };
export const TEACHING_EXAM = { id: 'let', name: 'Licensure Examination for Teachers' };
export const CIVIL_SERVICE_EXAM = { id: 'cse-pro', name: 'Civil Service Examination' };

/** A question that the learner got wrong. `keyPattern` matches a statement of its key. */
interface MissedQuestion {
  exam: TutorPrompt['exam'];
  question: PromptQuestion;
  keyPattern: RegExp;
}

const ITEM_DEFAULTS: Omit<ItemContent, 'type' | 'topic' | 'stem' | 'rationale'> = {
  domainId: 'evaluation',
  passage: null,
  choices: [],
  correctKeys: [],
  numericAnswer: null,
  tolerance: null,
  unit: null,
  difficulty: 0,
};

export const HYPOCALCEMIA_QUESTION: MissedQuestion = {
  exam: NURSING_EXAM,
  keyPattern: /calcium gluconate/i,
  question: {
    answer: ['A'],
    item: {
      ...ITEM_DEFAULTS,
      type: 'single',
      topic: 'Endocrine surgery',
      stem: 'Six hours after a thyroidectomy, a client reports tingling around the mouth. Which drug should the nurse have ready?',
      choices: [
        { key: 'A', text: 'Potassium chloride', explanation: 'Low potassium causes weakness.' },
        { key: 'B', text: 'Calcium gluconate', explanation: 'It reverses hypocalcemia.' },
        { key: 'C', text: 'Levothyroxine', explanation: 'It acts over weeks.' },
      ],
      correctKeys: ['B'],
      rationale:
        'Surgery can injure the parathyroid glands. Calcium then falls and causes tingling.',
    },
  },
};

export const MISSED_QUESTIONS: MissedQuestion[] = [
  HYPOCALCEMIA_QUESTION,
  {
    exam: CIVIL_SERVICE_EXAM,
    keyPattern: /\b1,?500\b/,
    question: {
      answer: 1440,
      item: {
        ...ITEM_DEFAULTS,
        type: 'numeric',
        topic: 'Percentages',
        stem: 'A bag costs 1,200 pesos after a 20% discount. What was its original price?',
        numericAnswer: 1500,
        tolerance: 0,
        unit: 'pesos',
        rationale: 'The sale price is 80% of the original. So the original is 1,200 ÷ 0.8 = 1,500.',
      },
    },
  },
  {
    exam: TEACHING_EXAM,
    keyPattern: /^(?=.*exit ticket)(?=.*ungraded quiz)/is,
    question: {
      answer: ['A', 'C'],
      item: {
        ...ITEM_DEFAULTS,
        type: 'multi',
        topic: 'Purposes of assessment',
        stem: 'Which of these are formative assessments? Select all that apply.',
        choices: [
          { key: 'A', text: 'Exit ticket', explanation: "It shapes tomorrow's lesson." },
          { key: 'B', text: 'Ungraded quiz', explanation: 'It shows gaps during the unit.' },
          { key: 'C', text: 'Final examination', explanation: 'It judges learning at the end.' },
        ],
        correctKeys: ['A', 'B'],
        rationale: 'Formative assessment happens during instruction. It guides the next step.',
      },
    },
  },
];
