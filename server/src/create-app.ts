import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import type { LoggerService, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { type AppDependencies, AppModule } from './app.module.ts';
import { ApiErrorFilter } from './common/api-error.filter.ts';
import { serializeError } from './common/serialize-error.ts';
import { validationPipes } from './common/validation.pipes.ts';

export interface AppOptions {
  additionalModules?: Type[];
  /** Receives the log, one JSON line per call. Defaults to standard output. */
  logStream?: { write(line: string): void };
}

/** Logs the route pattern instead of the URL, whose query can hold a user's text. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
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
    logger: { level: config.LOG_LEVEL, stream: logStream, serializers: { req: serializeRequest } },
  });
  adapter.getInstance().addHook('onRoute', route => {
    route.bodyLimit = route.config?.bodyLimitBytes;
  });

  // The entry point reports a failure to start, so Nest's logger is attached afterwards.
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(dependencies, additionalModules),
    adapter,
    { logger: false, abortOnError: false },
  );
  app.useLogger(toNestLogger(adapter.getInstance().log));
  app.useGlobalPipes(...validationPipes);
  app.useGlobalFilters(new ApiErrorFilter());
  await app.register(helmet);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  return app;
}
