import { Injectable } from '@nestjs/common';
import { ExamsService } from '../exams/exams.service.ts';
import { assertOwner, isEditSuperseded } from '../progress/synced-record.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { CustomSetsRepository } from './custom-sets.repository.ts';
import type { SaveCustomSetRequest } from './custom-sets.schemas.ts';

@Injectable()
export class CustomSetsService {
  constructor(
    private readonly customSetsRepository: CustomSetsRepository,
    private readonly examsService: ExamsService,
    private readonly userLockService: UserLockService,
  ) {}

  /**
   * Accepts any `count` without Pro, because a set built with Pro can arrive after Pro has lapsed.
   * The free cap applies when a set is run, in `ItemsService.lookUpItems`.
   */
  async saveCustomSet(userId: string, id: string, request: SaveCustomSetRequest): Promise<void> {
    await this.examsService.assertDomainsExist(request.examId, request.domainIds, 'domainIds');

    await this.userLockService.runWithLock(userId, async lock => {
      const stored = await this.customSetsRepository.findCustomSet(lock, id);
      assertOwner(stored, userId);
      if (stored && isEditSuperseded(stored, request.updatedAt)) {
        return this.customSetsRepository.saveCustomSet(lock, stored);
      }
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
