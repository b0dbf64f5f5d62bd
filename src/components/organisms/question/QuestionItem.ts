import type { AnswerKey } from '../../../../engine/src/index.ts';

/** The fields of an item that the question components show. */
export interface QuestionItem extends AnswerKey {
  id: string;
  stem: string;
  passage: { title: string; text: string } | null;
  choices: { key: string; text: string; explanation: string }[];
  unit: string | null;
  rationale: string;
}
