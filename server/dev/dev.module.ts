import { Module } from '@nestjs/common';
import { AttemptsModule } from '../src/attempts/attempts.module.ts';
import { AuthModule } from '../src/auth/auth.module.ts';
import { BookmarksModule } from '../src/bookmarks/bookmarks.module.ts';
import { ContentModule } from '../src/content/content.module.ts';
import { CustomSetsModule } from '../src/custom-sets/custom-sets.module.ts';
import { EnrollmentsModule } from '../src/enrollments/enrollments.module.ts';
import { EntitlementsModule } from '../src/entitlements/entitlements.module.ts';
import { ExamsModule } from '../src/exams/exams.module.ts';
import { FlashcardsModule } from '../src/flashcards/flashcards.module.ts';
import { ProgressModule } from '../src/progress/progress.module.ts';
import { SessionsModule } from '../src/sessions/sessions.module.ts';
import { UsersModule } from '../src/users/users.module.ts';
import { DevController } from './dev.controller.ts';
import { DevUsersService } from './seed/dev-users.service.ts';
import { HistoryService } from './seed/history.service.ts';
import { SessionSimulator } from './seed/session-simulator.ts';
import { StudyMaterialService } from './seed/study-material.service.ts';
import { TestLoginsService } from './seed/test-logins.service.ts';

@Module({
  imports: [
    AttemptsModule,
    AuthModule,
    BookmarksModule,
    ContentModule,
    CustomSetsModule,
    EnrollmentsModule,
    EntitlementsModule,
    ExamsModule,
    FlashcardsModule,
    ProgressModule,
    SessionsModule,
    UsersModule,
  ],
  controllers: [DevController],
  providers: [
    DevUsersService,
    HistoryService,
    SessionSimulator,
    StudyMaterialService,
    TestLoginsService,
  ],
})
export class DevModule {}
