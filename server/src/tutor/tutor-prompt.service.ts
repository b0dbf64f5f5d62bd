import { Inject, Injectable } from '@nestjs/common';
import { computeReadiness } from '../../../engine/src/index.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { type ExamContent, ExamsService } from '../exams/exams.service.ts';
import type { Item } from '../items/items.schemas.ts';
import { ReportsRepository } from '../reports/reports.repository.ts';
import { RunningTestsRepository } from './running-tests.repository.ts';
import { TutorMessagesRepository } from './tutor-messages.repository.ts';
import type { TutorPrompt } from './tutor-model.ts';
import type { ThreadContext } from './tutor-threads.repository.ts';
import { TutorThreadsService } from './tutor-threads.service.ts';
import type { SendTutorMessageRequest } from './tutor.schemas.ts';

const MAX_HISTORY_EXCHANGE_COUNT = 6;

@Injectable()
export class TutorPromptService {
  constructor(
    private readonly examsService: ExamsService,
    private readonly threadsService: TutorThreadsService,
    private readonly messagesRepository: TutorMessagesRepository,
    private readonly reportsRepository: ReportsRepository,
    private readonly runningTestsRepository: RunningTestsRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Throws an `ApiError` if the tutor may not answer in this language or about this item. */
  async buildPrompt(
    userId: string,
    context: ThreadContext,
    { threadId, language, intent = null, text }: SendTutorMessageRequest,
  ): Promise<TutorPrompt> {
    const content = await this.examsService.getContent(context.examId);
    const { id, name, taglishEligible } = content.exam;
    if (language === 'taglish' && !taglishEligible) {
      throw new ApiError('taglish_unavailable', `Exam ${id} is not eligible for Taglish`);
    }
    const question = await this.threadsService.getQuestion(context);
    if (question) await this.assertNotInRunningTest(userId, question.item);

    const [levels, history] = await Promise.all([
      this.getLevels(userId, content, question?.item.domainId),
      this.getHistory(userId, threadId),
    ]);
    const exam = { id, name };
    return { exam, question, levels, language, isLanguageRetry: false, intent, history, text };
  }

  private async assertNotInRunningTest(userId: string, item: Item): Promise<void> {
    const now = this.clock.now().toISOString();
    if (await this.runningTestsRepository.isItemInRunningTest(userId, item, now)) {
      throw new ApiError('test_in_progress', `Item ${item.id} is in a running mock or diagnostic`);
    }
  }

  private async getLevels(
    userId: string,
    { exam, bank }: ExamContent,
    domainId?: string,
  ): Promise<TutorPrompt['levels']> {
    const summary = await this.reportsRepository.findSummary(userId, exam.id);
    const now = this.clock.now().getTime();
    const readiness =
      summary && computeReadiness({ blueprint: exam, bank, progress: { summary }, now });
    return exam.domains
      .filter(domain => domainId === undefined || domain.id === domainId)
      .map(domain => ({
        domainName: domain.name,
        band: readiness?.domains.find(entry => entry.domainId === domain.id)?.band ?? null,
      }));
  }

  private async getHistory(userId: string, threadId: string): Promise<TutorPrompt['history']> {
    const maxCount = MAX_HISTORY_EXCHANGE_COUNT;
    const rows = await this.messagesRepository.listExchanges(userId, threadId, maxCount);
    return rows
      .toReversed()
      .flatMap(({ exchange }) => [exchange.message, exchange.reply])
      .map(({ role, text }) => ({ role, text }));
  }
}
