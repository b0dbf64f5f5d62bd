import { createHash, randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { resolveEntitlement } from '../entitlements/resolve-entitlement.ts';
import type { AuthUser } from './auth.decorators.ts';
import { AuthTokensRepository } from './auth-tokens.repository.ts';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_LIFETIME_DAYS = 365;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

@Injectable()
export class AuthTokensService {
  constructor(
    private readonly authTokensRepository: AuthTokensRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async issueToken(userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const now = this.clock.now();
    await this.authTokensRepository.insertToken({
      tokenHash: hashToken(token),
      userId,
      createdAt: now.toISOString(),
      expiresAt: addDays(now, TOKEN_LIFETIME_DAYS).toISOString(),
    });
    return token;
  }

  async authenticateToken(token: string): Promise<AuthUser> {
    const now = this.clock.now();
    const tokenHash = hashToken(token);
    const owner = await this.authTokensRepository.findTokenOwner(tokenHash, now.toISOString());
    if (!owner) throw new ApiError('unauthorized', 'The bearer token is invalid or has expired');
    return { ...owner.user, entitlement: resolveEntitlement(owner.entitlement, now), tokenHash };
  }

  revokeToken(tokenHash: string): Promise<void> {
    return this.authTokensRepository.deleteToken(tokenHash);
  }
}
