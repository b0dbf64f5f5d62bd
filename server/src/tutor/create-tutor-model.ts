import OpenAI, { APIError } from 'openai';
import { buildChatMessages } from './prompt/build-chat-messages.ts';
import {
  MAX_STREAM_DURATION_MS,
  type TutorChunk,
  type TutorModel,
  type TutorPrompt,
} from './tutor-model.ts';
import type { TutorSettings } from './tutor.settings.ts';

const MAX_REPLY_TOKEN_COUNT = 800;

/** Drops the provider's message, which can quote the API key or the learner's text. */
function redactProviderError(error: unknown): Error {
  const status: unknown = error instanceof APIError ? error.status : undefined;
  const type = error instanceof Error ? error.constructor.name : typeof error;
  return new Error(`The model request failed with ${type}, status ${String(status)}`);
}

/** Returns the adapter for a provider of the Chat Completions protocol. */
export function createTutorModel(settings: TutorSettings): TutorModel {
  const client = new OpenAI({
    apiKey: settings.TUTOR_API_KEY,
    baseURL: settings.TUTOR_BASE_URL,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

  async function* streamReply(prompt: TutorPrompt): AsyncIterable<TutorChunk> {
    // The client's own timeout ends with the response headers, so it misses a stalled stream.
    const controller = new AbortController();
    const idleTimer = setTimeout(() => controller.abort(), settings.TUTOR_IDLE_TIMEOUT_MS);
    const durationTimer = setTimeout(() => controller.abort(), MAX_STREAM_DURATION_MS);
    try {
      const stream = await client.chat.completions.create(
        {
          model: settings.TUTOR_MODEL,
          messages: buildChatMessages(prompt),
          max_completion_tokens: MAX_REPLY_TOKEN_COUNT,
          store: false,
          stream: true,
        },
        { signal: controller.signal },
      );
      for await (const { choices } of stream) {
        idleTimer.refresh();
        const text = choices[0]?.delta.content;
        const finishReason = choices[0]?.finish_reason;
        if (text) yield { type: 'text', text };
        if (finishReason === 'stop' || finishReason === 'length') {
          yield { type: 'finish', isTruncated: finishReason === 'length' };
        }
      }
    } catch (error) {
      throw redactProviderError(error);
    } finally {
      clearTimeout(idleTimer);
      clearTimeout(durationTimer);
    }
  }

  return { streamReply };
}
