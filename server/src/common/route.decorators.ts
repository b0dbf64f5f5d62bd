import { applyDecorators, HttpCode, HttpStatus } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { apiErrorSchema } from './api-error.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimitBytes?: number;
  }
}

function declareResponse(status: HttpStatus, standardSchema?: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema }),
    ApiResponse({ status: 'default', standardSchema: apiErrorSchema }),
  );
}

/** Responds with 200 and documents `schema` as the body. */
export function Returns(schema: z.ZodType): MethodDecorator {
  return declareResponse(HttpStatus.OK, schema);
}

/** Responds with 204. */
export function ReturnsNoContent(): MethodDecorator {
  return declareResponse(HttpStatus.NO_CONTENT);
}

/** Replaces Fastify's 1 MiB limit on the request body for one route. */
export function BodyLimit(bodyLimitBytes: number): MethodDecorator {
  return RouteConfig({ bodyLimitBytes });
}
