import { setTimeout as waitFor } from 'node:timers/promises';
import type { TutorModel } from '../../../src/tutor/tutor-model.ts';
import { composeReply } from './compose-reply.ts';

const FIRST_CHUNK_DELAY_MS = 400;
const WORD_DELAY_MS = 20;
/** The first request for a message that starts with this text fails, and its retry succeeds. */
const FAILURE_PREFIX = '/fail';

/** Streams a canned reply word by word. */
export function createFakeTutorModel(): TutorModel {
  const failedTexts = new Set<string>();
  return {
    async *streamReply(prompt) {
      await waitFor(FIRST_CHUNK_DELAY_MS);
      if (prompt.text.startsWith(FAILURE_PREFIX) && !failedTexts.has(prompt.text)) {
        failedTexts.add(prompt.text);
        throw new Error(`Simulated model failure for a message that starts with ${FAILURE_PREFIX}`);
      }
      for (const text of (await composeReply(prompt)).split(/(?<= )/)) {
        yield { type: 'text', text };
        await waitFor(WORD_DELAY_MS);
      }
      yield { type: 'finish', isTruncated: false };
    },
  };
}
