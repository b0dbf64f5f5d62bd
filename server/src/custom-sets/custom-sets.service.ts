import { Injectable } from '@nestjs/common';
import { MAX_FREE_CUSTOM_SET_COUNT } from '../../../engine/src/index.ts';
import type { AuthUser } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { ExamsService } from '../exams/exams.service.ts';
import { assertOwner, isEditSuperseded } from '../progress/synced-record.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { CustomSetsRepository } from './custom-sets.repository.ts';
import type { SaveCustomSetRequest } from './custom-sets.schemas.ts';

/** A set that was made with Pro is accepted after Pro lapses, and keeps its size when it is renamed. */
function assertCountAllowed(
  { entitlement: { pro, expiresAt } }: AuthUser,
  { count, updatedAt }: SaveCustomSetRequest,
  storedCount = 0,
): void {
  if (pro || count <= Math.max(MAX_FREE_CUSTOM_SET_COUNT, storedCount)) return;
  if (expiresAt !== null && Date.parse(updatedAt) < Date.parse(expiresAt)) return;
  throw new ApiError(
    'pro_required',
    `count must be at most ${MAX_FREE_CUSTOM_SET_COUNT} without Pro, received ${count}`,
  );
}

@Injectable()
export class CustomSetsService {
  constructor(
    private readonly customSetsRepository: CustomSetsRepository,
    private readonly examsService: ExamsService,
    private readonly userLockService: UserLockService,
  ) {}

  async saveCustomSet(user: AuthUser, id: string, request: SaveCustomSetRequest): Promise<void> {
    await this.examsService.assertDomainsExist(request.examId, request.domainIds, 'domainIds');

    await this.userLockService.runWithLock(user.id, async lock => {
      const stored = await this.customSetsRepository.findCustomSet(lock, id);
      assertOwner(stored, user.id);
      if (stored && isEditSuperseded(stored, request.updatedAt)) {
        return this.customSetsRepository.saveCustomSet(lock, stored);
      }
      assertCountAllowed(user, request, stored?.count);
      return this.customSetsRepository.saveCustomSet(lock, { id, ...request });
    });
  }

  deleteCustomSet(userId: string, id: string): Promise<void> {
    return this.userLockService.runWithLock(userId, async lock => {
      const stored = await this.customSetsRepository.findCustomSet(lock, id);
      assertOwner(stored, userId);
      if (!stored) return;
      await this.customSetsRepository.saveCustomSet(lock, { ...stored, name: '', isDeleted: true });
    });
  }
}
