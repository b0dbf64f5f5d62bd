import type {
  Answer,
  CardSource,
  Confidence,
  Grade,
  LocalDate,
  SelectionReason,
  Timestamp,
} from '../../../engine/src/index.ts';
import type { Item } from '../../services/api/types';
import type { AnswerDraft } from '../../utils/answerDraft';
import type { CardSnapshot } from '../progress/cardSnapshot';

/** A planned step of a review or custom run. */
export type QueueEntry =
  | { type: 'question'; itemId: string }
  | { type: 'flashcard'; cardId: string; cardSource: CardSource; isRepeat: boolean };

export interface QuestionOutcome {
  answer: Answer;
  isCorrect: boolean;
  msTaken: number;
  /** When the item returns for review, or null if it has no review card. */
  reviewDueAt: Timestamp | null;
}

export interface QuestionStep {
  type: 'question';
  /** Becomes the attempt id, so answering a step again after a crash cannot store it twice. */
  id: string;
  item: Item;
  reason: SelectionReason | 'customSet';
  choiceOrder: string[];
  draft: AnswerDraft;
  confidence: Confidence | null;
  shownAt: Timestamp;
  outcome: QuestionOutcome | null;
}

export interface AnsweredStep extends QuestionStep {
  outcome: QuestionOutcome;
}

export interface FlashcardStep {
  type: 'flashcard';
  /** Becomes the grade id. */
  id: string;
  cardId: string;
  cardSource: CardSource;
  domainId: string | null;
  front: string;
  back: string;
  /** The rationale, for a card that was built from an item. */
  note: string | null;
  /** The ungraded second showing after `again`. */
  isRepeat: boolean;
}

export type PracticeStep = QuestionStep | FlashcardStep;

/** Why no further question can be shown. */
export type UnavailableReason = 'dailyLimit' | 'nothingLeft' | 'cacheEmpty';
export type EndReason = UnavailableReason | 'completed' | 'endedByLearner';

export interface GradeUndo {
  step: FlashcardStep;
  queueIndex: number;
  snapshot: CardSnapshot;
}

/** An adaptive, review or custom session. */
export interface PracticeRun {
  sessionId: string;
  examId: string;
  kind: 'adaptive' | 'review' | 'custom';
  focusDomainId: string | null;
  startedAt: Timestamp;
  localDate: LocalDate;
  /** Empty for an adaptive run, which selects each question after the previous answer. */
  queue: QueueEntry[];
  /** Index of the next entry of `queue`. */
  queueIndex: number;
  /** The planned number of questions and graded flashcards. */
  targetCount: number;
  /** Null once the run has ended. */
  step: PracticeStep | null;
  /** The latest question on which "Check answer" was pressed. Its answer is final. */
  submittedStepId?: string;
  answers: AnsweredStep[];
  grades: Grade[];
  /** Set while the latest flashcard grade can be undone. */
  gradeUndo: GradeUndo | null;
  initialMasteryByDomainId: Record<string, number | null>;
  ending: { reason: EndReason; endedAt: Timestamp } | null;
}
