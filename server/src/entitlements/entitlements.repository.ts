import { Inject, Injectable } from '@nestjs/common';
import { DATABASE, type Database, type Executor } from '../database/database.ts';
import type { Entitlement } from './entitlements.schemas.ts';
import { entitlements } from './entitlements.table.ts';

@Injectable()
export class EntitlementsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async saveEntitlement(
    userId: string,
    entitlement: Entitlement,
    executor: Executor = this.database,
  ): Promise<void> {
    await executor
      .insert(entitlements)
      .values({ userId, ...entitlement })
      .onConflictDoUpdate({ target: entitlements.userId, set: entitlement });
  }
}
