import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../../common/api-error.ts';
import { CLOCK, type Clock } from '../../common/clock.ts';
import { getNextOffset } from '../paging.ts';
import { InboxRepository } from './inbox.repository.ts';
import type { InboxPage, InboxQuery, UpdateInboxReportRequest } from './inbox.schemas.ts';

@Injectable()
export class InboxService {
  constructor(
    private readonly inboxRepository: InboxRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async listReports(query: InboxQuery): Promise<InboxPage> {
    const [reports, totalCount] = await Promise.all([
      this.inboxRepository.listReports(query),
      this.inboxRepository.countReports(query),
    ]);
    return { reports, totalCount, nextOffset: getNextOffset(query.offset, totalCount) };
  }

  async updateReport(id: string, { kind, isResolved }: UpdateInboxReportRequest): Promise<void> {
    const resolvedAt = isResolved ? this.clock.now().toISOString() : null;
    const isFound = await this.inboxRepository.saveResolution(kind, id, resolvedAt);
    if (!isFound) throw new ApiError('not_found', `The ${kind} report ${id} does not exist`);
  }
}
