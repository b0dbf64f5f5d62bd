import { Readable } from 'node:stream';
import { Inject, Injectable, Logger, StreamableFile } from '@nestjs/common';
import { getReviewCard } from '../../../engine/src/index.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { serializeError } from '../common/serialize-error.ts';
import { reviewCards } from '../progress/progress.table.ts';
import { type User, userSchema } from '../users/users.schemas.ts';
import { AccountRepository, type ExportedRow } from './account.repository.ts';
import { EXPORTED_TABLES, type ExportedTable } from './exported-tables.ts';

@Injectable()
export class AccountExportService {
  private readonly logger = new Logger(AccountExportService.name);

  constructor(
    private readonly repository: AccountRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Streams the JSON document, so that memory use does not grow with the user's history. */
  exportAccount(user: User): StreamableFile {
    const stream = Readable.from(this.serializeAccount(user), { objectMode: false });
    return new StreamableFile(stream, { type: 'application/json; charset=utf-8' });
  }

  private async *serializeAccount(user: User): AsyncGenerator<string> {
    yield `{"exportedAt":${JSON.stringify(this.clock.now())}`;
    yield `,"user":${JSON.stringify(userSchema.parse(user))}`;
    try {
      for (const [name, exportedTable] of Object.entries(EXPORTED_TABLES)) {
        yield `,"${name}":[`;
        yield* this.serializeRows(user.id, exportedTable);
        yield ']';
      }
    } catch (error) {
      // The exception filter does not see a stream's error, whose message has query parameters.
      this.logger.error(serializeError(error));
      throw new Error('The export failed after the response had started');
    }
    yield '}';
  }

  private async *serializeRows(
    userId: string,
    exportedTable: ExportedTable,
  ): AsyncGenerator<string> {
    let separator = '';
    for await (const page of this.repository.readPages(userId, exportedTable)) {
      const rows =
        exportedTable.table === reviewCards ? await this.addDueDates(userId, page) : page;
      yield separator + rows.map(row => JSON.stringify(row)).join(',');
      separator = ',';
    }
  }

  /** A due date is not stored: it derives from the card and the exam's forgetting curve. */
  private async addDueDates(userId: string, cardRows: ExportedRow[]): Promise<ExportedRow[]> {
    const cardIds = cardRows.map(row => String(row.cardId));
    const dueAtByCardId = new Map<unknown, Date>();
    for (const { cardId, state, summary } of await this.repository.listCardStates(
      userId,
      cardIds,
    )) {
      const card = getReviewCard({ summary, cards: { [cardId]: state } }, cardId);
      if (card) dueAtByCardId.set(cardId, new Date(card.dueAt));
    }
    return cardRows.map(row => ({ ...row, dueAt: dueAtByCardId.get(row.cardId) }));
  }
}
