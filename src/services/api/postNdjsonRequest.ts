import { type AxiosProgressEvent, HttpStatusCode } from 'axios';

import { type ApiClient, REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError } from './apiError';

interface StreamOptions<Event> {
  signal: AbortSignal;
  /** Receives every event so far. axios reports progress at most three times a second. */
  onEvents(events: Event[]): void;
}

/** Ignores an unfinished last line. A body that is not NDJSON, such as a portal's, has no events. */
function parseEvents<Event>(body: string): Event[] {
  try {
    return body
      .split('\n')
      .slice(0, -1)
      .map(line => JSON.parse(line));
  } catch {
    return [];
  }
}

/** `responseType: 'text'` turns off axios's JSON parsing, which a refusal still needs. */
function parseRefusal(body: string, _headers: unknown, status?: number): unknown {
  if (status === HttpStatusCode.Ok) {
    return body;
  }
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

/**
 * Posts `body` and reads the NDJSON response as it arrives. React Native has no streaming response
 * body, but its XMLHttpRequest appends whole characters to `responseText` and reports progress.
 * The timeout applies to the first chunk and between chunks.
 */
export async function postNdjsonRequest<Event>(
  { http }: ApiClient,
  path: string,
  body: object,
  { signal, onEvents }: StreamOptions<Event>,
): Promise<Event[]> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal.aborted) {
    abortRequest();
  }
  signal.addEventListener('abort', abortRequest);
  let idleTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  // A throttled event has lost its `currentTarget`, and on Android `loaded` never changes.
  function handleProgress({ event }: AxiosProgressEvent): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    onEvents(parseEvents(event.target.responseText));
  }

  try {
    const { data } = await http.post<string>(path, body, {
      responseType: 'text',
      transformResponse: parseRefusal,
      onDownloadProgress: handleProgress,
      signal: controller.signal,
      timeout: 0,
    });
    return parseEvents(data);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    if (!hasTimedOut) {
      throw error;
    }
    const message = `No chunk arrived within ${REQUEST_TIMEOUT_MS} ms`;
    throw new ApiError(null, { code: 'network_error', message });
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}
