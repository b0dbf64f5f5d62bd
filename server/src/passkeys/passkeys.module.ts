import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { JobsModule } from '../jobs/jobs.module.ts';
import { PasskeyChallengesService } from './passkey-challenges.service.ts';
import { PasskeySignInController } from './passkey-sign-in.controller.ts';
import { PasskeysController } from './passkeys.controller.ts';
import { PasskeysRepository } from './passkeys.repository.ts';
import { PasskeysService } from './passkeys.service.ts';
import { WebAuthnService } from './webauthn.service.ts';
import { WellKnownController } from './well-known.controller.ts';

@Module({
  imports: [AuthModule, JobsModule],
  controllers: [PasskeysController, PasskeySignInController, WellKnownController],
  providers: [PasskeyChallengesService, PasskeysRepository, PasskeysService, WebAuthnService],
})
export class PasskeysModule {}
