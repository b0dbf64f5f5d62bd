import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import { StartupError } from '../common/startup-error.ts';
import {
  DATABASE,
  type Database,
  runInTransaction,
  type Transaction,
} from '../database/database.ts';
import { ExamsRepository } from '../exams/exams.repository.ts';
import { ContentRepository } from './content.repository.ts';
import { hashJson } from './hash-json.ts';
import { ItemWriterService } from './item-writer.service.ts';
import { buildDomainId, type ExamSource } from './read-content.ts';

function getWeightByCode(
  domains: { code: string; blueprintWeight: number }[],
): Record<string, number> {
  return Object.fromEntries(domains.map(domain => [domain.code, domain.blueprintWeight]));
}

@Injectable()
export class ContentService {
  constructor(
    private readonly contentRepository: ContentRepository,
    private readonly examsRepository: ExamsRepository,
    private readonly itemWriter: ItemWriterService,
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Makes the database match `source`, except where an editor made a change. Returns the changed item count. */
  loadExam(source: ExamSource): Promise<number> {
    const { examId, items: inputs } = source;
    return runInTransaction(this.database, async transaction => {
      await this.examsRepository.lockExam(transaction, examId);
      await this.saveBlueprint(transaction, source);
      const savedItems = await this.itemWriter.saveItems(transaction, {
        examId,
        origin: 'contentFile',
        inputs,
      });

      const externalIds = inputs.map(input => input.externalId);
      const now = this.clock.now().toISOString();
      const retiredCount = await this.contentRepository.retireAbsentItems(
        transaction,
        examId,
        externalIds,
        now,
      );
      if (retiredCount > 0) await this.examsRepository.incrementContentVersion(transaction, examId);
      return retiredCount + savedItems.filter(item => item.outcome !== 'unchanged').length;
    });
  }

  private async saveBlueprint(
    transaction: Transaction,
    { examId, exam }: ExamSource,
  ): Promise<void> {
    const sourceHash = hashJson(exam);
    const stored = await this.contentRepository.findExam(transaction, examId);
    if (stored?.sourceHash === sourceHash) return;

    const { sortOrder, passThreshold, bandCuts, domains, ...definition } = exam;
    const removedDomain = stored?.domains.find(
      ({ code }) => !domains.some(domain => domain.code === code),
    );
    if (removedDomain) {
      throw new StartupError(
        `${exam.code}: domain ${removedDomain.code} cannot be removed, because progress refers to it`,
      );
    }

    const blueprint = stored?.blueprintEditedAt ? stored : { passThreshold, bandCuts, domains };
    const weightByCode = getWeightByCode(blueprint.domains);
    await this.contentRepository.saveExam(
      transaction,
      {
        id: examId,
        sortOrder,
        definition,
        sourceFigures: { passThreshold, weightByDomainCode: getWeightByCode(domains) },
        sourceHash,
        passThreshold: blueprint.passThreshold,
        bandCuts: blueprint.bandCuts,
      },
      domains.map((domain, index) => ({
        ...domain,
        id: buildDomainId(examId, domain.code),
        examId,
        sortOrder: index,
        // A domain that is added to an edited blueprint starts at 0, so the weights still total 1.
        blueprintWeight: weightByCode[domain.code] ?? 0,
      })),
    );
    await this.examsRepository.incrementContentVersion(transaction, examId);
  }
}
