import { describe, expect, it } from 'vitest';
import { hasTaglishOpening } from '../../src/tutor/taglish.ts';
import { OTHER_EXAM_ID } from '../support/fixture-content.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildMessage, createTutorLearner, sendMessage } from '../support/tutor.ts';
import {
  ENGLISH_REPLY,
  stallAfterText,
  startMockProvider,
  streamText,
  TAGLISH_REPLY,
} from './mock-provider.ts';

const provider = await startMockProvider();
const server = await startTestServer({ settings: provider.settings });
const learner = await createTutorLearner(server);

describe('hasTaglishOpening', () => {
  it.each([
    ['Taglish', 'Ang clue dito ay yung **thyroidectomy**.', true],
    ['a Taglish calculation', 'I-divide mo: 500 ÷ 250 × 5 = 10; 10 × 3 = 30; 30 × 7 = 210', true],
    ['3 function words in 30', `ang yung kasi ${'word '.repeat(27)}`, true],
    ['2 function words in 30', `ang yung ${'word '.repeat(28)}`, false],
    ['Tagalog only after word 30', `${'word '.repeat(30)} ang yung kasi kaya kapag`, false],
    ['English with "at", "may" and "Na"', 'At rest, Na may rise in a para 2 client.', false],
    ['no words', '2 + 2 = 4', false],
  ])('for %s', (_name, text, isTaglish) => {
    expect(hasTaglishOpening(text)).toBe(isTaglish);
  });
});

describe('a Taglish message', () => {
  it('is refused for an exam that is not eligible', async () => {
    const response = await sendMessage(
      learner,
      buildMessage({ language: 'taglish', examId: OTHER_EXAM_ID }),
    );

    expect(response).toMatchObject({ status: 422, outcome: { code: 'taglish_unavailable' } });
  });

  it('is sent with the style guide', async () => {
    provider.enqueueResponders(streamText([TAGLISH_REPLY]));

    await sendMessage(learner, buildMessage({ language: 'taglish' }));

    expect(provider.getLastMessages()[0]?.content).toContain('Reply in Taglish');
  });

  it('streams the reply once its opening is checked', async () => {
    const opening = 'yung sagot '.repeat(16);
    provider.enqueueResponders(streamText(['Ito ', opening, 'dito.']));

    const { events } = await sendMessage(learner, buildMessage({ language: 'taglish' }));

    expect(events).toMatchObject([{ text: `Ito ${opening}` }, { text: 'dito.' }, { type: 'done' }]);
  });

  it.each([
    ['a short English reply', streamText([ENGLISH_REPLY])],
    ['an English opening, without waiting for the rest', stallAfterText(['word '.repeat(31)])],
  ])('shows only the regenerated reply after %s', async (_name, responder) => {
    provider.enqueueResponders(responder, streamText([TAGLISH_REPLY]));

    const { events } = await sendMessage(learner, buildMessage({ language: 'taglish' }));

    expect(events).toMatchObject([{ text: TAGLISH_REPLY }, { type: 'done' }]);
  });

  it('is regenerated only once', async () => {
    provider.enqueueResponders(streamText(['First draft.']), streamText(['Second draft.']));

    const { outcome } = await sendMessage(learner, buildMessage({ language: 'taglish' }));

    expect(outcome).toHaveProperty('exchange.reply.text', 'Second draft.');
  });
});
