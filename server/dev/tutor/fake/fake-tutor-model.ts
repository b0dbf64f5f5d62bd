import { setTimeout as waitFor } from 'node:timers/promises';
import type { TutorModel } from '../../../src/tutor/tutor-model.ts';
import { composeReply } from './compose-reply.ts';

const FIRST_CHUNK_DELAY_MS = 400;
const WORD_DELAY_MS = 15;

/** Streams a canned reply word by word, at about the pace of a hosted model. */
export const fakeTutorModel: TutorModel = {
  async *streamReply(prompt) {
    const reply = await composeReply(prompt);
    await waitFor(FIRST_CHUNK_DELAY_MS);
    for (const text of reply.split(/(?<= )/)) {
      yield { type: 'text', text };
      await waitFor(WORD_DELAY_MS);
    }
    yield { type: 'finish', isTruncated: false };
  },
};
