import { type DynamicModule, Module, type Type } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountModule } from './account/account.module.ts';
import { AttemptsModule } from './attempts/attempts.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { MAILER, type Mailer } from './auth/mailer.ts';
import { SIGN_IN_CODE_GENERATOR, type SignInCodeGenerator } from './auth/sign-in-code-generator.ts';
import { BookmarksModule } from './bookmarks/bookmarks.module.ts';
import { CalibrationModule } from './calibration/calibration.module.ts';
import { CLOCK, type Clock } from './common/clock.ts';
import { DependenciesModule } from './common/dependencies.module.ts';
import { CONFIG, type Config } from './config/config.ts';
import { CustomSetsModule } from './custom-sets/custom-sets.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { EditorModule } from './editor/editor.module.ts';
import { EnrollmentsModule } from './enrollments/enrollments.module.ts';
import { EntitlementsModule } from './entitlements/entitlements.module.ts';
import { ExamsModule } from './exams/exams.module.ts';
import { FlashcardGradesModule } from './flashcard-grades/flashcard-grades.module.ts';
import { FlashcardsModule } from './flashcards/flashcards.module.ts';
import { HealthModule } from './health/health.module.ts';
import { ItemReportsModule } from './item-reports/item-reports.module.ts';
import { ItemsModule } from './items/items.module.ts';
import { PasskeysModule } from './passkeys/passkeys.module.ts';
import { ProgressModule } from './progress/progress.module.ts';
import { PURCHASE_VERIFIER, type PurchaseVerifier } from './purchases/purchase-verifier.ts';
import { PurchasesModule } from './purchases/purchases.module.ts';
import { RateLimitsModule } from './rate-limits/rate-limits.module.ts';
import { ReportsModule } from './reports/reports.module.ts';
import { SessionsModule } from './sessions/sessions.module.ts';
import { TUTOR_MODEL, type TutorModel } from './tutor/tutor-model.ts';
import { TutorModule } from './tutor/tutor.module.ts';
import { UsersModule } from './users/users.module.ts';

/** Everything that differs between the production entry, the dev entry and the tests. */
export interface AppDependencies {
  config: Config;
  clock: Clock;
  mailer: Mailer;
  signInCodeGenerator: SignInCodeGenerator;
  tutorModel: TutorModel;
  purchaseVerifier: PurchaseVerifier;
}

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AccountModule,
    AttemptsModule,
    AuthModule,
    BookmarksModule,
    CalibrationModule,
    CustomSetsModule,
    EditorModule,
    EnrollmentsModule,
    EntitlementsModule,
    ExamsModule,
    FlashcardGradesModule,
    FlashcardsModule,
    HealthModule,
    ItemReportsModule,
    ItemsModule,
    PasskeysModule,
    ProgressModule,
    PurchasesModule,
    RateLimitsModule,
    ReportsModule,
    SessionsModule,
    TutorModule,
    UsersModule,
  ],
})
export class AppModule {
  static register(dependencies: AppDependencies, additionalModules: Type[] = []): DynamicModule {
    return {
      module: AppModule,
      imports: [
        DatabaseModule.register(dependencies.config),
        DependenciesModule.register([
          { provide: CONFIG, useValue: dependencies.config },
          { provide: CLOCK, useValue: dependencies.clock },
          { provide: MAILER, useValue: dependencies.mailer },
          { provide: SIGN_IN_CODE_GENERATOR, useValue: dependencies.signInCodeGenerator },
          { provide: TUTOR_MODEL, useValue: dependencies.tutorModel },
          { provide: PURCHASE_VERIFIER, useValue: dependencies.purchaseVerifier },
        ]),
        ...additionalModules,
      ],
    };
  }
}
