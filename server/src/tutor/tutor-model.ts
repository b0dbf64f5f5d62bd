import type { Answer, Band } from '../../../engine/src/index.ts';
import type { ItemContent } from '../items/items.schemas.ts';
import type { TutorIntent, TutorLanguage, TutorMessage } from './tutor.schemas.ts';

export const TUTOR_MODEL = Symbol('TUTOR_MODEL');

/** Longest duration of one `streamReply` call. */
export const MAX_STREAM_DURATION_MS = 60_000;

export interface PromptQuestion {
  item: ItemContent;
  answer: Answer | null;
}

/** Everything that a model may know. It has no field that identifies the learner. */
export interface TutorPrompt {
  exam: { id: string; name: string };
  question: PromptQuestion | null;
  /** The question's domain, or every domain when there is no question. */
  levels: { domainName: string; band: Band | null }[];
  language: TutorLanguage;
  /** The first reply to this prompt was discarded because it was not in Taglish. */
  isLanguageRetry: boolean;
  intent: TutorIntent | null;
  /** Oldest first. */
  history: Pick<TutorMessage, 'role' | 'text'>[];
  text: string;
}

export type TutorChunk = { type: 'text'; text: string } | { type: 'finish'; isTruncated: boolean };

export interface TutorModel {
  /** A complete reply ends with a `finish` chunk. Leaving the loop cancels the request. */
  streamReply(prompt: TutorPrompt): AsyncIterable<TutorChunk>;
}
