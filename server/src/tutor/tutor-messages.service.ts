import { randomUUID } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import type { AuthUser } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { serializeError } from '../common/serialize-error.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { type GeneratedReply, generateReply } from './generate-reply.ts';
import { TutorMessagesRepository } from './tutor-messages.repository.ts';
import { TUTOR_MODEL, type TutorModel, type TutorPrompt } from './tutor-model.ts';
import { TutorPromptService } from './tutor-prompt.service.ts';
import { TutorQuotaService } from './tutor-quota.service.ts';
import { type ThreadContext, TutorThreadsRepository } from './tutor-threads.repository.ts';
import type { SendTutorMessageRequest, TutorEvent, TutorExchange } from './tutor.schemas.ts';

/** In code points. More than a list row shows, so markup that the cut leaves open stays hidden. */
const EXCERPT_LENGTH = 300;

interface AcceptedMessage {
  userId: string;
  request: SendTutorMessageRequest;
  prompt: TutorPrompt;
  isNewThread: boolean;
}

function getExcerpt(text: string): string {
  return Array.from(text).slice(0, EXCERPT_LENGTH).join('');
}

function getThreadContext(request: SendTutorMessageRequest): ThreadContext {
  const { examId, itemId = null, itemRevision = null, answer = null } = request;
  return { examId, itemId, itemRevision, answer };
}

@Injectable()
export class TutorMessagesService {
  private readonly logger = new Logger(TutorMessagesService.name);

  constructor(
    private readonly promptService: TutorPromptService,
    private readonly quotaService: TutorQuotaService,
    private readonly threadsRepository: TutorThreadsRepository,
    private readonly messagesRepository: TutorMessagesRepository,
    private readonly userLockService: UserLockService,
    @Inject(TUTOR_MODEL) private readonly model: TutorModel,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** A reply is finished and stored even if the client disconnects, so its retry gets that reply. */
  async sendMessage(
    { id: userId, tutorConsentAt }: AuthUser,
    request: SendTutorMessageRequest,
    sendEvent: (event: TutorEvent) => void,
  ): Promise<void> {
    if (tutorConsentAt === null) {
      throw new ApiError('tutor_consent_required', 'The user has not consented to the tutor');
    }
    const exchange =
      (await this.findStoredExchange(userId, request)) ??
      (await this.answerMessage(await this.acceptMessage(userId, request), sendEvent));
    if (exchange === null) return sendEvent({ type: 'error', code: 'tutor_unavailable' });
    sendEvent({ type: 'done', exchange, quota: await this.quotaService.getQuota(userId) });
  }

  private async findStoredExchange(
    userId: string,
    { id, threadId }: SendTutorMessageRequest,
  ): Promise<TutorExchange | undefined> {
    const row = await this.messagesRepository.findExchange(id);
    if (
      row &&
      (row.userId !== userId || row.threadId !== threadId || row.exchange.reply.id === id)
    ) {
      throw new ApiError('conflict', `The id ${id} belongs to another message`);
    }
    return row?.exchange;
  }

  private async acceptMessage(
    userId: string,
    request: SendTutorMessageRequest,
  ): Promise<AcceptedMessage> {
    const thread = await this.threadsRepository.findThread(request.threadId);
    if (thread && thread.userId !== userId) {
      throw new ApiError('not_found', `Thread ${request.threadId} does not exist`);
    }
    const context = thread ?? getThreadContext(request);
    const prompt = await this.promptService.buildPrompt(userId, context, request);
    await this.quotaService.reserveMessage(userId, request.id);
    return { userId, request, prompt, isNewThread: !thread };
  }

  /** A failure throws while no text was sent, and returns null once the response has started. */
  private async answerMessage(
    message: AcceptedMessage,
    sendEvent: (event: TutorEvent) => void,
  ): Promise<TutorExchange | null> {
    let hasSentText = false;
    try {
      const reply = await generateReply(this.model, message.prompt, text => {
        hasSentText = true;
        sendEvent({ type: 'delta', text });
      });
      return await this.saveExchange(message, reply);
    } catch (error) {
      this.logger.error({ message: 'tutor reply failed', error: serializeError(error) });
      await this.quotaService.releaseMessage(message.userId, message.request.id);
      if (hasSentText) return null;
      throw new ApiError('tutor_unavailable', 'The model provider returned no reply');
    }
  }

  private async saveExchange(
    { userId, request, prompt, isNewThread }: AcceptedMessage,
    reply: GeneratedReply,
  ): Promise<TutorExchange> {
    const { id, threadId, language, text } = request;
    const createdAt = this.clock.now().toISOString();
    const activity = { language, preview: getExcerpt(reply.text), updatedAt: createdAt };
    const title = getExcerpt(prompt.question?.item.stem ?? text);
    const thread = { id: threadId, title, createdAt, ...getThreadContext(request), ...activity };
    const exchange: TutorExchange = {
      message: { id, role: 'user', text, isTruncated: false, createdAt },
      reply: { id: randomUUID(), role: 'tutor', ...reply, createdAt },
    };

    await this.userLockService.runWithLock(userId, async lock => {
      await this.quotaService.confirmMessage(lock, id);
      if (isNewThread) await this.threadsRepository.insertThread(lock, thread);
      // A thread that was deleted during the reply stays deleted.
      const hasThread = await this.threadsRepository.updateActivity(lock, threadId, activity);
      if (hasThread) await this.messagesRepository.insertExchange(lock, threadId, exchange);
    });
    return exchange;
  }
}
