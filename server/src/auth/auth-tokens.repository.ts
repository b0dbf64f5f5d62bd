import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database.ts';
import type { Entitlement } from '../entitlements/entitlements.schemas.ts';
import { entitlements } from '../entitlements/entitlements.table.ts';
import { userColumns } from '../users/users.repository.ts';
import type { User } from '../users/users.schemas.ts';
import { users } from '../users/users.table.ts';
import { authTokens } from './auth.table.ts';

interface TokenOwner {
  user: User;
  entitlement: Entitlement | null;
}

@Injectable()
export class AuthTokensRepository {
  private readonly tokenOwnerQuery;

  constructor(@Inject(DATABASE) private readonly database: Database) {
    const { pro, expiresAt, source } = entitlements;
    this.tokenOwnerQuery = database
      .select({ user: userColumns, entitlement: { pro, expiresAt, source } })
      .from(authTokens)
      .innerJoin(users, eq(users.id, authTokens.userId))
      .leftJoin(entitlements, eq(entitlements.userId, users.id))
      .where(
        and(
          eq(authTokens.tokenHash, sql.placeholder('tokenHash')),
          gt(authTokens.expiresAt, sql.placeholder('now')),
          isNull(users.deletedAt),
        ),
      )
      .prepare('find_token_owner');
  }

  async findTokenOwner(tokenHash: string, now: string): Promise<TokenOwner | undefined> {
    const [owner] = await this.tokenOwnerQuery.execute({ tokenHash, now });
    return owner;
  }

  async insertToken(token: typeof authTokens.$inferInsert): Promise<void> {
    await this.database.insert(authTokens).values(token);
  }

  async deleteToken(tokenHash: string): Promise<void> {
    await this.database.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
  }
}
