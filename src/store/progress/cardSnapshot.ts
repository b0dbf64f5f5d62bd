import type {
  ExamProgress,
  LocalDate,
  ProgressSummary,
  SeenItem,
  StoredReviewCard,
  StudyDay,
} from '../../../engine/src/index.ts';

/** The parts of the progress that one flashcard grade can change. It makes the grade undoable. */
export interface CardSnapshot {
  cardId: string;
  localDate: LocalDate;
  summary: ProgressSummary;
  card: StoredReviewCard | null;
  seenItem: SeenItem | null;
  day: StudyDay | null;
}

export function createCardSnapshot(
  progress: ExamProgress,
  cardId: string,
  localDate: LocalDate,
): CardSnapshot {
  return {
    cardId,
    localDate,
    summary: progress.summary,
    card: progress.cards[cardId] ?? null,
    seenItem: progress.seenItems[cardId] ?? null,
    day: progress.days[localDate] ?? null,
  };
}

function restoreEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | null,
): void {
  if (value === null) {
    delete record[key];
  } else {
    record[key] = value;
  }
}

export function restoreCardSnapshot(progress: ExamProgress, snapshot: CardSnapshot): void {
  progress.summary = snapshot.summary;
  restoreEntry(progress.cards, snapshot.cardId, snapshot.card);
  restoreEntry(progress.seenItems, snapshot.cardId, snapshot.seenItem);
  restoreEntry(progress.days, snapshot.localDate, snapshot.day);
}
