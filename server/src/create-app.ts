import type { LoggerService, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  LogController,
} from 'fastify';
import helmet from 'helmet';
import { type AppDependencies, AppModule } from './app.module.ts';
import { ApiErrorFilter, sendError } from './common/api-error.filter.ts';
import { compressResponse } from './common/compress-response.ts';
import { serializeError } from './common/serialize-error.ts';
import { validationPipes } from './common/validation.pipes.ts';

export interface AppOptions {
  additionalModules?: Type[];
  /** Receives the log, one JSON line per call. Defaults to standard output. */
  logStream?: { write(line: string): void };
}

function addHooks(server: FastifyInstance): void {
  // Built once: Fastify's helmet plugin builds this middleware again for every request.
  const setSecurityHeaders = helmet();
  server.addHook('onRequest', (request, reply, done) => {
    // A phone's HTTP cache would otherwise keep responses on disk after sign-out.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  server.addHook('onSend', compressResponse);

  // Logs the route pattern instead of the URL, whose query can hold a user's text.
  server.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const { statusCode, elapsedTime: durationMs } = reply;
    log.info({ method, route: routeOptions.url, statusCode, durationMs }, 'request completed');
    done();
  });
}

/** Nest's own start-up messages, one per module and route, are logged at the debug level. */
function toNestLogger(logger: FastifyBaseLogger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(message),
    warn: (message: unknown) => logger.warn(message),
    error: (message: unknown) =>
      logger.error(message instanceof Error ? serializeError(message) : message),
  };
}

export async function createApp(
  dependencies: AppDependencies,
  { additionalModules, logStream }: AppOptions = {},
): Promise<NestFastifyApplication> {
  const { config } = dependencies;
  const adapter = new FastifyAdapter({
    trustProxy: config.TRUSTED_PROXIES,
    logger: { level: config.LOG_LEVEL, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, error),
  });
  addHooks(adapter.getInstance());

  // The entry point reports a failure to start, so Nest's logger is attached afterwards.
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(dependencies, additionalModules),
    adapter,
    { logger: false, abortOnError: false },
  );
  app.useLogger(toNestLogger(adapter.getInstance().log));
  app.useGlobalPipes(...validationPipes);
  app.useGlobalFilters(new ApiErrorFilter());
  return app;
}
