import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { Public } from '../auth/auth.decorators.ts';
import { type SignInResult, signInResultSchema } from '../auth/auth.schemas.ts';
import { Returns } from '../common/route.decorators.ts';
import {
  type PasskeyAssertion,
  passkeyAssertionSchema,
  type PasskeySignInOptions,
  passkeySignInOptionsSchema,
} from './passkeys.schemas.ts';
import { PasskeysService } from './passkeys.service.ts';
import { WebAuthnService } from './webauthn.service.ts';

@Controller('auth/passkey')
@UseGuards(ThrottlerGuard)
export class PasskeySignInController {
  constructor(
    private readonly passkeysService: PasskeysService,
    private readonly webAuthnService: WebAuthnService,
  ) {}

  @Post('options')
  @Public()
  @Returns(passkeySignInOptionsSchema)
  createPasskeySignInOptions(): Promise<PasskeySignInOptions> {
    return this.webAuthnService.createSignInOptions();
  }

  @Post()
  @Public()
  @Returns(signInResultSchema)
  verifyPasskeySignIn(
    @Body({ schema: passkeyAssertionSchema }) body: PasskeyAssertion,
  ): Promise<SignInResult> {
    return this.passkeysService.signIn(body);
  }
}
