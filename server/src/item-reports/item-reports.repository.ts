import { Inject, Injectable } from '@nestjs/common';
import { DATABASE, type Database } from '../database/database.ts';
import { itemReports } from './item-reports.table.ts';

@Injectable()
export class ItemReportsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Does nothing if the id is already stored. */
  async insertReport(report: typeof itemReports.$inferInsert): Promise<void> {
    await this.database.insert(itemReports).values(report).onConflictDoNothing();
  }
}
