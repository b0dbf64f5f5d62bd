import { Inject, Injectable } from '@nestjs/common';
import type { SignInResult } from '../auth/auth.schemas.ts';
import { AuthTokensService } from '../auth/auth-tokens.service.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { assertOwner } from '../progress/synced-record.ts';
import type { User } from '../users/users.schemas.ts';
import { PasskeysRepository } from './passkeys.repository.ts';
import {
  type Passkey,
  type PasskeyAssertion,
  type PasskeyCreationOptions,
  type PasskeyList,
  passkeyListSchema,
  passkeySchema,
  type RegisterPasskeyRequest,
} from './passkeys.schemas.ts';
import { WebAuthnService } from './webauthn.service.ts';

const MAX_PASSKEY_COUNT = 10;

@Injectable()
export class PasskeysService {
  constructor(
    private readonly repository: PasskeysRepository,
    private readonly webAuthnService: WebAuthnService,
    private readonly authTokensService: AuthTokensService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** The limit is checked here, before the phone stores a credential that would be refused. */
  async createRegistrationOptions(user: User): Promise<PasskeyCreationOptions> {
    const passkeys = await this.repository.listPasskeys(user.id);
    if (passkeys.length >= MAX_PASSKEY_COUNT) {
      throw new ApiError('conflict', `The account already has ${MAX_PASSKEY_COUNT} passkeys`);
    }
    return this.webAuthnService.createRegistrationOptions(user, passkeys);
  }

  async registerPasskey(
    userId: string,
    { name, credential }: RegisterPasskeyRequest,
  ): Promise<Passkey> {
    const verifiedCredential = await this.webAuthnService.verifyRegistration(userId, credential);
    const createdAt = this.clock.now().toISOString();
    const passkey = await this.repository.insertPasskey({
      ...verifiedCredential,
      userId,
      name,
      createdAt,
    });
    if (!passkey) throw new ApiError('invalid_passkey', 'credential.id is already registered');
    return passkeySchema.parse(passkey);
  }

  async signIn(assertion: PasskeyAssertion): Promise<SignInResult> {
    const match = await this.repository.findPasskeyWithUser(assertion.id);
    if (!match) throw new ApiError('invalid_passkey', 'id is not a registered credential');
    const { passkey, user } = match;
    const signatureCount = await this.webAuthnService.verifyAssertion(assertion, passkey);
    await this.repository.recordUse(passkey.id, {
      signatureCount,
      lastUsedAt: this.clock.now().toISOString(),
    });
    return { token: await this.authTokensService.issueToken(user.id), user };
  }

  async listPasskeys(userId: string): Promise<PasskeyList> {
    return passkeyListSchema.parse({ passkeys: await this.repository.listPasskeys(userId) });
  }

  async deletePasskey(userId: string, id: string): Promise<void> {
    assertOwner(await this.repository.findPasskey(id), userId);
    await this.repository.deletePasskey(userId, id);
  }
}
