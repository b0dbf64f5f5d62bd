import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { DATABASE, type Database } from '../../database/database.ts';
import { users } from '../../users/users.table.ts';

@Injectable()
export class EditorAccessRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Returns whether an account has the address `email`. */
  async saveEditorFlag(email: string, isEditor: boolean): Promise<boolean> {
    const { rowCount } = await this.database
      .update(users)
      .set({ isEditor })
      .where(and(eq(users.email, email), isNull(users.deletedAt)));
    return rowCount === 1;
  }
}
