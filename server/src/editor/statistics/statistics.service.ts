import { Injectable } from '@nestjs/common';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { MIN_CALIBRATION_RESPONSE_COUNT } from '../../../../engine/src/index.ts';
import { ApiError } from '../../common/api-error.ts';
import { items } from '../../items/items.table.ts';
import { computeStatistics } from './compute-statistics.ts';
import { StatisticsRepository } from './statistics.repository.ts';
import type { ItemStatistics } from './statistics.schemas.ts';

const hasEnoughAttempts = sql`exists (
  select from attempts where attempts.item_id = items.id and is_first_attempt
  offset ${MIN_CALIBRATION_RESPONSE_COUNT - 1}
)`;

@Injectable()
export class StatisticsService {
  constructor(private readonly statisticsRepository: StatisticsRepository) {}

  async getStatistics(itemId: string): Promise<ItemStatistics> {
    const [responses] = await this.statisticsRepository.listResponses(eq(items.id, itemId));
    if (!responses) throw new ApiError('not_found', `Item ${itemId} does not exist`);
    return computeStatistics(responses);
  }

  /** Returns the ids of the items that match `condition` and have a suspected key. */
  async listFlaggedIds(condition: SQL | undefined): Promise<string[]> {
    const candidates = await this.statisticsRepository.listResponses(
      and(condition, hasEnoughAttempts),
    );
    return candidates
      .filter(item => computeStatistics(item).suspectedKey !== null)
      .map(item => item.id);
  }
}
