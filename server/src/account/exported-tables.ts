import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { attempts } from '../attempts/attempts.table.ts';
import { authTokens } from '../auth/auth.table.ts';
import { bookmarks } from '../bookmarks/bookmarks.table.ts';
import { customSets } from '../custom-sets/custom-sets.table.ts';
import { enrollments } from '../enrollments/enrollments.table.ts';
import { entitlements } from '../entitlements/entitlements.table.ts';
import {
  flashcardGrades,
  undoneFlashcardGrades,
} from '../flashcard-grades/flashcard-grades.table.ts';
import { flashcards } from '../flashcards/flashcards.table.ts';
import { itemReports } from '../item-reports/item-reports.table.ts';
import { passkeys } from '../passkeys/passkeys.table.ts';
import { examProgress, reviewCards, seenItems, studyDays } from '../progress/progress.table.ts';
import { purchases } from '../purchases/purchases.table.ts';
import { sessions } from '../sessions/sessions.table.ts';
import { tutorMessages, tutorReports, tutorThreads, tutorUsage } from '../tutor/tutor.table.ts';

export interface ExportedTable {
  table: PgTable & { userId: PgColumn };
  /** The sort key. It must be unique among one user's rows, because pages continue from it. */
  keyColumns: PgColumn[];
  /** Credentials, which stay on the server. */
  secretColumns?: PgColumn[];
}

/** Every table with a user id, by the name of its list in the export. A test checks that none is missing. */
export const EXPORTED_TABLES: Record<string, ExportedTable> = {
  signIns: {
    table: authTokens,
    keyColumns: [authTokens.createdAt, authTokens.tokenHash],
    secretColumns: [authTokens.tokenHash],
  },
  passkeys: {
    table: passkeys,
    keyColumns: [passkeys.id],
    secretColumns: [passkeys.credentialId, passkeys.publicKey],
  },
  entitlements: { table: entitlements, keyColumns: [entitlements.userId] },
  purchases: {
    table: purchases,
    keyColumns: [purchases.store, purchases.transactionId],
    // On Google Play these are purchase tokens.
    secretColumns: [
      purchases.transactionId,
      purchases.subscriptionId,
      purchases.replacedTransactionId,
    ],
  },
  enrollments: { table: enrollments, keyColumns: [enrollments.examId] },
  examProgress: { table: examProgress, keyColumns: [examProgress.examId] },
  sessions: { table: sessions, keyColumns: [sessions.startedAt, sessions.id] },
  attempts: { table: attempts, keyColumns: [attempts.examId, attempts.occurredAt, attempts.id] },
  reviewCards: { table: reviewCards, keyColumns: [reviewCards.cardId] },
  seenItems: { table: seenItems, keyColumns: [seenItems.itemId] },
  studyDays: { table: studyDays, keyColumns: [studyDays.localDate, studyDays.examId] },
  flashcards: { table: flashcards, keyColumns: [flashcards.id] },
  flashcardGrades: {
    table: flashcardGrades,
    keyColumns: [flashcardGrades.occurredAt, flashcardGrades.id],
  },
  undoneFlashcardGrades: { table: undoneFlashcardGrades, keyColumns: [undoneFlashcardGrades.id] },
  customSets: { table: customSets, keyColumns: [customSets.id] },
  bookmarks: { table: bookmarks, keyColumns: [bookmarks.itemId] },
  itemReports: { table: itemReports, keyColumns: [itemReports.id] },
  tutorThreads: { table: tutorThreads, keyColumns: [tutorThreads.id] },
  tutorMessages: { table: tutorMessages, keyColumns: [tutorMessages.sequenceNumber] },
  tutorUsage: { table: tutorUsage, keyColumns: [tutorUsage.messageId] },
  tutorReports: { table: tutorReports, keyColumns: [tutorReports.id] },
};
