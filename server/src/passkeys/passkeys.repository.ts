import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database.ts';
import { userColumns } from '../users/users.repository.ts';
import type { User } from '../users/users.schemas.ts';
import { users } from '../users/users.table.ts';
import { type PasskeyRow, passkeys } from './passkeys.table.ts';

@Injectable()
export class PasskeysRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listPasskeys(userId: string): Promise<PasskeyRow[]> {
    return this.database
      .select()
      .from(passkeys)
      .where(eq(passkeys.userId, userId))
      .orderBy(passkeys.createdAt, passkeys.id);
  }

  async findPasskey(id: string): Promise<PasskeyRow | undefined> {
    const [passkey] = await this.database.select().from(passkeys).where(eq(passkeys.id, id));
    return passkey;
  }

  async findPasskeyWithUser(
    credentialId: string,
  ): Promise<{ passkey: PasskeyRow; user: User } | undefined> {
    const [row] = await this.database
      .select({ passkey: passkeys, user: userColumns })
      .from(passkeys)
      .innerJoin(users, eq(users.id, passkeys.userId))
      .where(and(eq(passkeys.credentialId, credentialId), isNull(users.deletedAt)));
    return row;
  }

  /** Returns undefined if the credential id is already registered. */
  async insertPasskey(passkey: typeof passkeys.$inferInsert): Promise<PasskeyRow | undefined> {
    const [row] = await this.database
      .insert(passkeys)
      .values(passkey)
      .onConflictDoNothing()
      .returning();
    return row;
  }

  async recordUse(
    id: string,
    use: Pick<PasskeyRow, 'signatureCount' | 'lastUsedAt'>,
  ): Promise<void> {
    await this.database.update(passkeys).set(use).where(eq(passkeys.id, id));
  }

  async deletePasskey(userId: string, id: string): Promise<void> {
    await this.database
      .delete(passkeys)
      .where(and(eq(passkeys.userId, userId), eq(passkeys.id, id)));
  }
}
