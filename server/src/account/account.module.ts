import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccountController } from './account.controller.ts';
import { AccountRepository } from './account.repository.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';
import { LegalPagesController } from './legal-pages.controller.ts';

@Module({
  imports: [JobsModule, UsersModule],
  controllers: [AccountController, LegalPagesController],
  providers: [AccountDeletionService, AccountExportService, AccountRepository],
})
export class AccountModule {}
