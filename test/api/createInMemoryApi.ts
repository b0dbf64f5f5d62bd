import type { AxiosRequestConfig } from 'axios';

import { ApiError } from '../../src/services/api/apiError';
import { addAccountRoutes } from './accountRoutes';
import { addExamRoutes } from './examRoutes';
import { addLibraryRoutes } from './libraryRoutes';
import { addProgressRoutes } from './progressRoutes';
import { refuseRequest } from './rows';
import { addSessionRoutes } from './sessionRoutes';
import type { InMemoryApi } from './types';

interface Route {
  pattern: RegExp;
  handleRequest(config: AxiosRequestConfig, id: string): unknown;
}

export interface InMemoryServer extends InMemoryApi {
  handleRequest(config: AxiosRequestConfig): Promise<[status: number, body?: unknown]>;
}

/** A stand-in for the server with the same routes. It stores rows and calls the engine. */
export function createInMemoryApi(
  content: Pick<InMemoryApi, 'clock' | 'exams' | 'items'>,
): InMemoryServer {
  const routes: Route[] = [];
  const api: InMemoryServer = {
    ...content,
    accounts: {},
    requestLog: [],

    addRoute(method, path, handler) {
      routes.unshift({
        pattern: new RegExp(`^${method} ${path.replace(/\{\w+\}/, '([^/]+)')}$`),
        handleRequest: ({ data, headers, params }, id) =>
          handler({
            get account() {
              const token = String(headers?.Authorization).replace('Bearer ', '');
              return api.accounts[token] ?? refuseRequest(401, 'unauthorized');
            },
            body: typeof data === 'string' ? JSON.parse(data) : data,
            id,
            query: params ?? {},
          }),
      });
    },

    async handleRequest(config) {
      const requestLine = `${config.method} ${config.url}`;
      api.requestLog.push(requestLine);
      const route = routes.find(({ pattern }) => pattern.test(requestLine));
      if (!route) {
        throw new Error(`The in-memory API has no route for ${requestLine}`);
      }
      try {
        const body = await route.handleRequest(config, route.pattern.exec(requestLine)?.[1] ?? '');
        return body === undefined ? [204] : [200, body];
      } catch (error) {
        if (!(error instanceof ApiError) || error.status === null) {
          throw error;
        }
        return [error.status, { code: error.code, message: error.message, issues: error.issues }];
      }
    },
  };

  addAccountRoutes(api);
  addExamRoutes(api);
  addLibraryRoutes(api);
  addProgressRoutes(api);
  addSessionRoutes(api);
  return api;
}
