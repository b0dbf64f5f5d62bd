import type { ItemReport } from '../../services/api/itemsApi';
import type { BookmarkUpdate } from '../../services/api/libraryApi';
import type { NewSession, SessionUpdate } from '../../services/api/sessionsApi';
import type {
  AttemptUpload,
  CustomSet,
  Flashcard,
  FlashcardGradeUpload,
} from '../../services/api/types';

/** A change made on the phone. The server treats a repeated upload of any of these as a no-op. */
export type Mutation =
  | { kind: 'attempt'; attempt: AttemptUpload }
  | { kind: 'flashcardGrade'; grade: FlashcardGradeUpload }
  | { kind: 'undoFlashcardGrade'; gradeId: string }
  | { kind: 'createSession'; session: NewSession }
  | { kind: 'updateSession'; sessionId: string; update: SessionUpdate }
  | { kind: 'saveFlashcard'; flashcard: Flashcard }
  | { kind: 'deleteFlashcard'; flashcardId: string }
  | { kind: 'saveCustomSet'; customSet: CustomSet }
  | { kind: 'deleteCustomSet'; customSetId: string }
  | { kind: 'saveBookmark'; itemId: string; update: BookmarkUpdate }
  | { kind: 'reportItem'; report: ItemReport };

export interface OutboxEntry {
  sequence: number;
  mutation: Mutation;
}

export interface RejectedEntry extends OutboxEntry {
  /** The server's error code. */
  reason: string;
}
