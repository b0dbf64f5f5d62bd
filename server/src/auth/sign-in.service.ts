import { createHmac } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../engine/src/index.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { serializeError } from '../common/serialize-error.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { UsersRepository } from '../users/users.repository.ts';
import type { SignInResult, VerifySignInCodeRequest } from './auth.schemas.ts';
import { AuthTokensService } from './auth-tokens.service.ts';
import { MAILER, type Mailer, type MailMessage } from './mailer.ts';
import { SIGN_IN_CODE_GENERATOR, type SignInCodeGenerator } from './sign-in-code-generator.ts';
import { SignInCodesRepository } from './sign-in-codes.repository.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Handa sign-in code`,
    text: [
      `Your Handa sign-in code is ${code}.`,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}

@Injectable()
export class SignInService {
  private readonly logger = new Logger(SignInService.name);

  constructor(
    private readonly codesRepository: SignInCodesRepository,
    private readonly usersRepository: UsersRepository,
    private readonly authTokensService: AuthTokensService,
    @Inject(SIGN_IN_CODE_GENERATOR) private readonly codeGenerator: SignInCodeGenerator,
    @Inject(MAILER) private readonly mailer: Mailer,
    @Inject(CONFIG) private readonly config: Config,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async requestCode(email: string): Promise<void> {
    const code = this.codeGenerator.generateCode();
    await this.codesRepository.saveCode({
      ...this.hashCredentials(email, code),
      attemptCount: 0,
      expiresAt: addMinutes(this.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES).toISOString(),
    });
    try {
      await this.mailer.sendMail(buildCodeMessage(email, code));
    } catch (error) {
      this.logger.error(serializeError(error));
      throw new ApiError('mail_unavailable', 'The sign-in code could not be sent');
    }
  }

  async verifyCode({ email, code }: VerifySignInCodeRequest): Promise<SignInResult> {
    const now = this.clock.now().toISOString();
    const { emailHash, codeHash } = this.hashCredentials(email, code);
    // Counting before comparing keeps the limit exact under concurrent requests.
    const attemptCount = await this.codesRepository.incrementAttemptCount(emailHash, now);
    const canAttempt = attemptCount !== undefined && attemptCount <= MAX_ATTEMPTS_PER_CODE;
    const isValid = canAttempt && (await this.codesRepository.consumeCode(emailHash, codeHash));
    if (!isValid) throw new ApiError('invalid_code', 'code is incorrect, expired or already used');

    const user = await this.usersRepository.findOrCreateUser(email, now);
    return { token: await this.authTokensService.issueToken(user.id), user };
  }

  private hashCredentials(email: string, code: string): { emailHash: string; codeHash: string } {
    const hashText = (text: string): string =>
      createHmac('sha256', this.config.SIGN_IN_CODE_SECRET).update(text).digest('base64url');
    return { emailHash: hashText(email), codeHash: hashText(`${email}:${code}`) };
  }
}
