import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, afterEach } from 'vitest';
import { z } from 'zod';

export const ENGLISH_REPLY = 'Calcium gluconate replaces the missing calcium.';
export const TAGLISH_REPLY = 'Calcium gluconate ang sagot kasi mababa yung calcium ng client.';

export type Responder = (response: ServerResponse) => unknown;

const requestBodySchema = z.looseObject({
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
});

interface ProviderRequest {
  url?: string;
  headers: IncomingHttpHeaders;
  body: z.infer<typeof requestBodySchema>;
}

function formatChunk(content: string, finishReason: string | null = null) {
  const choices = [{ index: 0, delta: { content }, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ choices })}\n\n`;
}

export function streamText(parts: string[], finishReason: string | null = 'stop'): Responder {
  return response => {
    for (const part of parts) response.write(formatChunk(part));
    response.end(`${formatChunk('', finishReason)}data: [DONE]\n\n`);
  };
}

export function refuseWithStatus(status: number, message = 'Refused'): Responder {
  return response => {
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ error: { message } }));
  };
}

export function stallAfterText(parts: string[]): Responder {
  return response => parts.forEach(part => response.write(formatChunk(part)));
}

export function disconnectAfterText(text: string): Responder {
  return response => response.write(formatChunk(text), () => response.socket?.end());
}

/** Streams `text`, then holds the reply open until `finishReply` is called. */
export function createPausedReply(text = ENGLISH_REPLY) {
  const controller = new AbortController();
  const finished = once(controller.signal, 'abort');
  const responder: Responder = async response => {
    response.write(formatChunk(text));
    await finished;
    streamText([])(response);
  };
  return { responder, finishReply: () => controller.abort() };
}

/** A Chat Completions server on loopback. Without a queued responder it sends `ENGLISH_REPLY`. */
export async function startMockProvider() {
  const requests: ProviderRequest[] = [];
  const responders: Responder[] = [];
  const server = createServer((request, response) => {
    void json(request).then(body => {
      const { url, headers } = request;
      requests.push({ url, headers, body: requestBodySchema.parse(body) });
      response.setHeader('content-type', 'text/event-stream');
      return (responders.shift() ?? streamText([ENGLISH_REPLY]))(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());

  afterEach(() => {
    requests.length = 0;
    responders.length = 0;
  });
  afterAll(() => server.close().closeAllConnections());

  return {
    requests,
    settings: {
      TUTOR_BASE_URL: `http://127.0.0.1:${port}/v1`,
      TUTOR_API_KEY: 'test-key',
      TUTOR_MODEL: 'test-model',
    },
    enqueueResponders: (...nextResponders: Responder[]) => responders.push(...nextResponders),
    getLastMessages: () => requests.at(-1)?.body.messages ?? [],
  };
}
