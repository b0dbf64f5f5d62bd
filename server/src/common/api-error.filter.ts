import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiError, type ErrorCode } from './api-error.ts';
import { serializeError } from './serialize-error.ts';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Record<number, ErrorCode> = {
  400: 'bad_request',
  404: 'not_found',
  413: 'payload_too_large',
  414: 'bad_request',
  415: 'unsupported_media_type',
  429: 'rate_limited',
  503: 'service_unavailable',
};

/** Returns the status of an error raised by Nest or Fastify, and 500 for any other. */
function getFrameworkStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  if (error.name === 'FastifyError' && 'statusCode' in error) return Number(error.statusCode);
  return 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Error) {
    const code = ERROR_CODE_BY_FRAMEWORK_STATUS[getFrameworkStatus(error)];
    if (code) return new ApiError(code, error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function sendError(reply: FastifyReply, error: unknown): void {
  const { status, code, message, issues } = toApiError(error);
  if (code === 'internal_error')
    reply.log.error({ error: serializeError(error) }, 'request failed');
  void reply.status(status).send({ code, message, issues });
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}
