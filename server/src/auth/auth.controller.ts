import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { SkipThrottle, ThrottlerGuard } from '@nestjs/throttler';
import { Returns, ReturnsNoContent } from '../common/route.decorators.ts';
import { type AuthUser, CurrentUser, Public } from './auth.decorators.ts';
import {
  requestSignInCodeSchema,
  type SignInCodeRequest,
  type SignInResult,
  signInResultSchema,
  type VerifySignInCodeRequest,
  verifySignInCodeSchema,
} from './auth.schemas.ts';
import { AuthTokensService } from './auth-tokens.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signInService: SignInService,
    private readonly authTokensService: AuthTokensService,
  ) {}

  @Post('code')
  @Public()
  @UseGuards(ThrottlerGuard)
  @ReturnsNoContent()
  requestSignInCode(
    @Body({ schema: requestSignInCodeSchema }) body: SignInCodeRequest,
  ): Promise<void> {
    return this.signInService.requestCode(body.email);
  }

  @Post('verify')
  @Public()
  @UseGuards(ThrottlerGuard)
  @SkipThrottle({ address: true })
  @Returns(signInResultSchema)
  verifySignInCode(
    @Body({ schema: verifySignInCodeSchema }) body: VerifySignInCodeRequest,
  ): Promise<SignInResult> {
    return this.signInService.verifyCode(body);
  }

  @Post('sign-out')
  @ReturnsNoContent()
  signOut(@CurrentUser() user: AuthUser): Promise<void> {
    return this.authTokensService.revokeToken(user.tokenHash);
  }
}
