import type { ExamProgress, StudyEvent } from '../../engine/src/index.ts';
import type { paths } from '../../src/services/api/schema.generated';
import type {
  Bookmark,
  CustomSet,
  Enrollment,
  Entitlement,
  Exam,
  Flashcard,
  Item,
  Schemas,
  Session,
  User,
} from '../../src/services/api/types';
import type { Clock } from '../../src/services/types';

/** One user's rows. A null value is a deleted row. */
export interface Account {
  user: User;
  entitlement: Entitlement;
  enrollments: Enrollment[];
  initialProgressByExamId: Record<string, ExamProgress>;
  events: (StudyEvent & { examId: string })[];
  sessions: Record<string, Session>;
  flashcards: Record<string, Flashcard | null>;
  customSets: Record<string, CustomSet | null>;
  bookmarks: Record<string, Bookmark | null>;
  itemReports: Schemas['CreateItemReportRequest'][];
}

export interface RouteRequest<Body> {
  /** Reading it refuses a request without a valid token. */
  readonly account: Account;
  body: Body;
  /** The value of the path's parameter. */
  id: string;
  query: Record<string, string | undefined>;
}

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface InMemoryApi {
  clock: Clock;
  exams: Exam[];
  items: Item[];
  /** Keyed by session token. */
  accounts: Record<string, Account>;
  /** `method path` of every request that reached the API. */
  requestLog: string[];
  /**
   * Adds a route, or replaces an earlier one. `handler` returns the body of a 200 response,
   * returns nothing for a 204, or throws an `ApiError`.
   */
  addRoute<Body>(
    method: HttpMethod,
    path: keyof paths,
    handler: (request: RouteRequest<Body>) => unknown,
  ): void;
}
