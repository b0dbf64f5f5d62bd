import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JobsModule } from '../jobs/jobs.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { AuthCleanupJob } from './auth-cleanup.job.ts';
import { AuthTokensRepository } from './auth-tokens.repository.ts';
import { AuthTokensService } from './auth-tokens.service.ts';
import { SignInService } from './sign-in.service.ts';
import { SignInCodesRepository } from './sign-in-codes.repository.ts';

@Module({
  imports: [JobsModule, UsersModule],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    AuthCleanupJob,
    AuthTokensRepository,
    AuthTokensService,
    SignInCodesRepository,
    SignInService,
  ],
  exports: [AuthTokensService],
})
export class AuthModule {}
