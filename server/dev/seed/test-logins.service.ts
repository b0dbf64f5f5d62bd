import { Inject, Injectable } from '@nestjs/common';
import { eq, inArray, sql } from 'drizzle-orm';
import { FREE_DAILY_ANSWER_LIMIT } from '../../../engine/src/index.ts';
import { DATABASE, type Database, runInTransaction } from '../../src/database/database.ts';
import { ExamsService } from '../../src/exams/exams.service.ts';
import { users } from '../../src/users/users.table.ts';
import { DevUsersService } from './dev-users.service.ts';
import { type HistoryPlan, HistoryService } from './history.service.ts';
import { StudyMaterialService } from './study-material.service.ts';

export const TEST_LOGINS = {
  free: 'free@handa.test',
  pro: 'pro@handa.test',
  editor: 'editor@handa.test',
};

interface TestLearner {
  email: string;
  displayName: string;
  isPro: boolean;
  plans: HistoryPlan[];
}

const TEST_LEARNERS: TestLearner[] = [
  {
    email: TEST_LOGINS.free,
    displayName: 'Bea',
    isPro: false,
    plans: [
      {
        examId: 'pnle',
        dayCount: 18,
        dailyAnswerLimit: FREE_DAILY_ANSWER_LIMIT,
        daysUntilExam: 47,
      },
    ],
  },
  {
    email: TEST_LOGINS.pro,
    displayName: 'Miguel',
    isPro: true,
    plans: [
      {
        examId: 'pnle',
        dayCount: 28,
        dailyAnswerLimit: 30,
        mockDaysAgo: [15, 4],
        daysUntilExam: 47,
      },
      { examId: 'nclex-rn', dayCount: 16, dailyAnswerLimit: 16, daysUntilExam: 150 },
      { examId: 'let', dayCount: 9, dailyAnswerLimit: 16 },
      { examId: 'sat', dayCount: 6, dailyAnswerLimit: 16 },
    ],
  },
];

@Injectable()
export class TestLoginsService {
  constructor(
    private readonly devUsersService: DevUsersService,
    private readonly examsService: ExamsService,
    private readonly historyService: HistoryService,
    private readonly studyMaterialService: StudyMaterialService,
    @Inject(DATABASE) private readonly database: Database,
  ) {}

  /** The editor is created last, so a database without it is seeded again from the start. */
  async seedOnce(): Promise<void> {
    // The transaction only holds the lock, for dev servers that share a database.
    await runInTransaction(this.database, async transaction => {
      await transaction.execute("select pg_advisory_xact_lock(hashtext('test-logins'))");
      if ((await this.database.$count(users, eq(users.email, TEST_LOGINS.editor))) > 0) return;

      await this.database
        .update(users)
        .set({ deletedAt: sql`now()` })
        .where(inArray(users.email, Object.values(TEST_LOGINS)));
      await Promise.all(TEST_LEARNERS.map(learner => this.seedLearner(learner)));
      await this.devUsersService.createAccount({
        email: TEST_LOGINS.editor,
        displayName: 'Carmen',
        isEditor: true,
      });
      await this.devUsersService.createLearner({ email: TEST_LOGINS.editor, historyDayCount: 0 });
    });
  }

  private async seedLearner({ plans, ...account }: TestLearner): Promise<void> {
    const { user } = await this.devUsersService.createAccount(account);
    const { exams } = await this.examsService.listExams();
    for (const plan of plans) {
      if (exams.some(exam => exam.id === plan.examId))
        await this.historyService.createHistory(user, plan);
    }
    await this.studyMaterialService.createPnleMaterial(user);
  }
}
