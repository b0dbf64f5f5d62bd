import { Injectable } from '@nestjs/common';
import { addYears } from 'date-fns/addYears';
import { FREE_DAILY_ANSWER_LIMIT } from '../../../engine/src/index.ts';
import { AuthTokensService } from '../../src/auth/auth-tokens.service.ts';
import type { AuthUser } from '../../src/auth/auth.decorators.ts';
import { type SignInResult, signInResultSchema } from '../../src/auth/auth.schemas.ts';
import { EnrollmentsService } from '../../src/enrollments/enrollments.service.ts';
import { EntitlementsRepository } from '../../src/entitlements/entitlements.repository.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';
import type { CreateDevUserRequest, SaveDevEntitlementRequest } from '../dev.schemas.ts';
import { HistoryService } from './history.service.ts';

interface AccountFields {
  email: string;
  displayName?: string;
  isEditor?: boolean;
  isPro?: boolean;
}

@Injectable()
export class DevUsersService {
  constructor(
    private readonly authTokensService: AuthTokensService,
    private readonly enrollmentsService: EnrollmentsService,
    private readonly entitlementsRepository: EntitlementsRepository,
    private readonly historyService: HistoryService,
    private readonly usersRepository: UsersRepository,
  ) {}

  async createAccount({
    email,
    isPro,
    displayName,
    isEditor,
  }: AccountFields): Promise<{ token: string; user: AuthUser }> {
    const now = new Date().toISOString();
    const { id } = await this.usersRepository.findOrCreateUser(email, now);
    await this.usersRepository.updateUser(id, { displayName, isEditor, disclaimerAcceptedAt: now });
    if (isPro)
      await this.saveEntitlement({ email, pro: true, expiresAt: addYears(now, 1).toISOString() });

    const token = await this.authTokensService.issueToken(id);
    return { token, user: await this.authTokensService.authenticateToken(token) };
  }

  /** For an address that exists, this signs in and leaves the enrolled exams as they are. */
  async createLearner(request: CreateDevUserRequest): Promise<SignInResult> {
    const { historyDayCount: dayCount, todayAnswerCount = 0 } = request;
    const hasAnswers = dayCount !== undefined || todayAnswerCount > 0;
    const examIds = request.examIds ?? (hasAnswers ? ['pnle'] : []);
    const { token, user } = await this.createAccount(request);

    const { enrollments } = await this.enrollmentsService.listEnrollments(user.id);
    for (const examId of examIds) {
      if (enrollments.some(enrollment => enrollment.examId === examId)) continue;
      const dailyAnswerLimit = Math.floor(FREE_DAILY_ANSWER_LIMIT / examIds.length);
      await this.historyService.createHistory(user, { examId, dayCount, dailyAnswerLimit });
    }
    if (examIds[0] && todayAnswerCount > 0) {
      await this.historyService.createTodayAnswers(user, examIds[0], todayAnswerCount);
    }
    return signInResultSchema.parse({ token, user });
  }

  async saveEntitlement({ email, pro, expiresAt }: SaveDevEntitlementRequest): Promise<void> {
    const { id } = await this.usersRepository.findOrCreateUser(email, new Date().toISOString());
    await this.entitlementsRepository.saveEntitlement(id, { pro, expiresAt, source: 'dev' });
  }
}
