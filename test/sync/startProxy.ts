import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { SERVER_URL } from './serverProcess';

export const FAULTS = [
  'dropRequest',
  'duplicateRequest',
  'delayRequest',
  'deliverAfterTimeout',
  'dropResponse',
] as const;
export type Fault = (typeof FAULTS)[number];

const FAULT_DELAY_MS = 40;

async function forwardRequest({ method, url, headers }: IncomingMessage, requestBody: Buffer) {
  // Android's HTTP client accepts only gzip.
  const request = sendRequest(SERVER_URL + url, {
    method,
    headers: { ...headers, 'accept-encoding': 'gzip' },
  });
  const [response] = await once(request.end(requestBody), 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

/** A loopback proxy in front of the server. It injects faults and counts the bytes of the bodies. */
export async function startProxy() {
  const network = { selectFault: (): Fault | undefined => undefined, bodyByteCount: 0 };

  async function exchangeRequest(request: IncomingMessage) {
    const fault = network.selectFault();
    const requestBody = await buffer(request);
    if (fault === 'dropRequest') {
      throw new Error(fault);
    }
    if (fault === 'deliverAfterTimeout') {
      request.socket.destroy();
    }
    if (fault === 'deliverAfterTimeout' || fault === 'delayRequest') {
      await delay(FAULT_DELAY_MS);
    }
    const [response] = await Promise.all([
      forwardRequest(request, requestBody),
      fault === 'duplicateRequest' && forwardRequest(request, requestBody),
    ]);
    if (fault === 'dropResponse') {
      throw new Error(fault);
    }
    network.bodyByteCount += requestBody.length + response.body.length;
    return response;
  }

  const server = createServer((request, response) => {
    exchangeRequest(request).then(
      ({ status, headers, body }) => response.writeHead(status, headers).end(body),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    network,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
