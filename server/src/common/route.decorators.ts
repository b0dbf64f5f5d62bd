import { applyDecorators, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { apiErrorSchema } from './api-error.ts';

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
