import { Inject, Injectable } from '@nestjs/common';
import { eq, isNull } from 'drizzle-orm';
import { DATABASE, type Database, getSingleRow } from '../database/database.ts';
import type { User } from './users.schemas.ts';
import { users } from './users.table.ts';

/** The columns that make up the API's `User`. */
export const userColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  isEditor: users.isEditor,
  disclaimerAcceptedAt: users.disclaimerAcceptedAt,
  tutorConsentAt: users.tutorConsentAt,
  createdAt: users.createdAt,
};

@Injectable()
export class UsersRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findOrCreateUser(email: string, createdAt: string): Promise<User> {
    const rows = await this.database
      .insert(users)
      .values({ email, createdAt })
      // The update changes nothing; it makes `returning` yield the existing row.
      .onConflictDoUpdate({
        target: users.email,
        targetWhere: isNull(users.deletedAt),
        set: { email },
      })
      .returning(userColumns);
    return getSingleRow(rows);
  }

  async updateUser(userId: string, changes: Partial<typeof users.$inferInsert>): Promise<User> {
    const rows = await this.database
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning(userColumns);
    return getSingleRow(rows);
  }
}
