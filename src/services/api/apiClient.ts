import axios, { type AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import { ApiError, type ApiErrorBody } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;
/** For a request that moves a whole file: enough for 30 MB at 1 Mbit/s. */
export const TRANSFER_TIMEOUT_MS = 300_000;

export interface ApiClient {
  /** Every request through this instance rejects with an `ApiError`. */
  http: AxiosInstance;
  /** Sets the session token and cancels the requests that were sent with the previous one. */
  setToken(token: string | null): void;
  onUnauthorized(listener: () => void): void;
}

function isErrorBody(body: unknown): body is ApiErrorBody {
  if (typeof body !== 'object' || body === null) {
    return false;
  }
  return 'code' in body && typeof body.code === 'string' && 'message' in body;
}

function createInvalidResponseError(status: number): ApiError {
  const message = `The body of the response with status ${status} is not from the API`;
  return new ApiError(null, { code: 'invalid_response', message });
}

function convertError(error: AxiosError): ApiError {
  const { response, message } = error;
  if (error.code === 'ERR_CANCELED') {
    return new ApiError(null, { code: 'cancelled', message });
  }
  if (!response) {
    return new ApiError(null, { code: 'network_error', message });
  }
  if (!isErrorBody(response.data)) {
    return createInvalidResponseError(response.status);
  }
  return new ApiError(response.status, response.data);
}

/** A captive portal answers 200 with HTML, which must not count as a successful request. */
function requireJsonBody(response: AxiosResponse): AxiosResponse {
  const isJsonExpected = response.status !== 204 && response.config.responseType === undefined;
  if (isJsonExpected && (typeof response.data !== 'object' || response.data === null)) {
    throw createInvalidResponseError(response.status);
  }
  return response;
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  let sessionToken: string | null = null;
  let sessionAbortController = new AbortController();
  let unauthorizedListener: (() => void) | null = null;

  // Synchronous, so that a request carries the token of the user whose data it was built from.
  http.interceptors.request.use(
    config => {
      if (sessionToken !== null) {
        config.headers.Authorization = `Bearer ${sessionToken}`;
      }
      config.signal ??= sessionAbortController.signal;
      return config;
    },
    null,
    { synchronous: true },
  );

  http.interceptors.response.use(requireJsonBody, (error: AxiosError) => {
    const apiError = convertError(error);
    const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${sessionToken}`;
    if (apiError.status === 401 && hasCurrentToken) {
      unauthorizedListener?.();
    }
    throw apiError;
  });

  return {
    http,
    setToken(token) {
      sessionAbortController.abort();
      sessionAbortController = new AbortController();
      sessionToken = token;
    },
    onUnauthorized(listener) {
      unauthorizedListener = listener;
    },
  };
}
