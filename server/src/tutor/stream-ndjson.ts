import { PassThrough } from 'node:stream';
import type { FastifyReply } from 'fastify';

export const NDJSON_CONTENT_TYPE = 'application/x-ndjson';

// A compressor or a buffering proxy would hold the lines back until the end.
const STREAM_HEADERS = {
  'content-type': `${NDJSON_CONTENT_TYPE}; charset=utf-8`,
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
};

/**
 * Sends each event of `produceEvents` as one line. The response starts with the first event,
 * so an error thrown before it becomes an ordinary error response.
 */
export async function streamNdjson(
  reply: FastifyReply,
  produceEvents: (sendEvent: (event: object) => void) => Promise<void>,
): Promise<void> {
  const body = new PassThrough();
  let hasStarted = false;
  try {
    await produceEvents(event => {
      if (!hasStarted) void reply.headers(STREAM_HEADERS).send(body);
      hasStarted = true;
      body.write(`${JSON.stringify(event)}\n`);
    });
  } finally {
    body.end();
  }
}
