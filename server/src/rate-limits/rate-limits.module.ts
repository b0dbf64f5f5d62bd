import { type ExecutionContext, Module } from '@nestjs/common';
import { hours, ThrottlerModule, type ThrottlerModuleOptions } from '@nestjs/throttler';
import type { FastifyRequest } from 'fastify';
import { requestSignInCodeSchema } from '../auth/auth.schemas.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { DATABASE, type Database } from '../database/database.ts';
import { RateLimitsRepository } from './rate-limits.repository.ts';

/** Returns the body's normalized address, or '' without one. Guards run before validation. */
function getEmail(context: ExecutionContext): string {
  const { body } = context.switchToHttp().getRequest<FastifyRequest>();
  return requestSignInCodeSchema.safeParse(body).data?.email ?? '';
}

function createThrottlerOptions(
  config: Config,
  database: Database,
  clock: Clock,
): ThrottlerModuleOptions {
  return {
    storage: new RateLimitsRepository(database, clock),
    errorMessage: 'The hourly limit of sign-in requests is exceeded',
    throttlers: [
      { name: 'client', ttl: hours(1), limit: config.SIGN_IN_HOURLY_LIMIT_PER_CLIENT },
      {
        name: 'address',
        ttl: hours(1),
        limit: config.SIGN_IN_HOURLY_LIMIT_PER_ADDRESS,
        skipIf: context => getEmail(context) === '',
        getTracker: (_request, context) => getEmail(context),
      },
    ],
  };
}

/** Sets the sign-in limits, which apply to the routes that use `ThrottlerGuard`. */
@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [CONFIG, DATABASE, CLOCK],
      useFactory: createThrottlerOptions,
    }),
  ],
})
export class RateLimitsModule {}
