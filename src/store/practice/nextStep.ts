import { v4 as createUuid } from 'uuid';

import { selectAdaptiveStep } from '../../../engine/src/index.ts';
import { EMPTY_ANSWER_DRAFT } from '../../utils/answerDraft';
import { createChoiceOrder } from '../../utils/createChoiceOrder';
import { formatCorrectAnswer } from '../../utils/formatAnswer';
import { selectEnrolledExam } from '../exams/selectors';
import { selectPracticeBank, selectPracticeCandidates } from '../itemCache/selectors';
import { selectRemainingAllowance } from '../progress/selectors';
import type { RootState } from '../types';
import type {
  EndReason,
  FlashcardStep,
  PracticeRun,
  PracticeStep,
  QuestionStep,
  QueueEntry,
} from './types';

/** The step to show with the queue position after it, or the reason why the run is over. */
export type NextStep = { step: PracticeStep; queueIndex: number } | { endReason: EndReason };

function buildQuestionStep(
  { clock, itemCache }: RootState,
  itemId: string,
  reason: QuestionStep['reason'],
): QuestionStep | null {
  const item = itemCache.itemsById[itemId];
  if (!item) {
    return null;
  }
  return {
    type: 'question',
    id: createUuid(),
    item,
    reason,
    choiceOrder: createChoiceOrder(item.choices, itemCache.choiceOrdersByItemId[itemId]),
    draft: EMPTY_ANSWER_DRAFT,
    confidence: null,
    shownAt: clock.now,
    outcome: null,
  };
}

function buildFlashcardStep(
  state: RootState,
  entry: QueueEntry & { type: 'flashcard' },
): FlashcardStep | null {
  const flashcard = state.flashcards[entry.cardId];
  if (flashcard) {
    const { domainId, front, back } = flashcard;
    return { ...entry, id: createUuid(), domainId, front, back, note: null };
  }
  const item = state.itemCache.itemsById[entry.cardId];
  if (!item) {
    return null;
  }
  const { domainId, stem: front, rationale: note } = item;
  return { ...entry, id: createUuid(), domainId, front, back: formatCorrectAnswer(item), note };
}

/** Skips entries that were retired or deleted during the run, and questions beyond the free cap. */
function findQueuedStep(state: RootState, run: PracticeRun): NextStep {
  const isAtDailyLimit = selectRemainingAllowance(state) === 0;
  const reason = run.kind === 'review' ? 'dueReview' : 'customSet';
  const remainingEntries = run.queue.slice(run.queueIndex);
  for (const [offset, entry] of remainingEntries.entries()) {
    if (entry.type === 'question' && isAtDailyLimit) {
      continue;
    }
    const step =
      entry.type === 'question'
        ? buildQuestionStep(state, entry.itemId, reason)
        : buildFlashcardStep(state, entry);
    if (step) {
      return { step, queueIndex: run.queueIndex + offset + 1 };
    }
  }
  const hasQuestions = run.queue.some(entry => entry.type === 'question');
  return { endReason: isAtDailyLimit && hasQuestions ? 'dailyLimit' : 'completed' };
}

function findAdaptiveStep(state: RootState, run: PracticeRun): NextStep {
  if (selectRemainingAllowance(state) === 0) {
    return { endReason: 'dailyLimit' };
  }
  const enrolledExam = selectEnrolledExam(state, run.examId);
  if (!enrolledExam || run.answers.length >= run.targetCount) {
    return { endReason: 'completed' };
  }

  const { exam, enrollment, bank, progress } = enrolledExam;
  const input = {
    ...state.clock,
    blueprint: exam,
    bank,
    progress,
    targetDate: enrollment.targetDate,
    focusDomainId: run.focusDomainId,
    random: Math.random,
  };
  const selection = selectAdaptiveStep({
    ...input,
    candidates: selectPracticeCandidates(state, exam.id),
  });
  const step = selection && buildQuestionStep(state, selection.itemId, selection.reason);
  if (step) {
    return { step, queueIndex: 0 };
  }

  const candidates = selectPracticeBank(state, exam.id);
  const hasUncachedCandidate = selectAdaptiveStep({ ...input, candidates }) !== null;
  return { endReason: hasUncachedCandidate ? 'cacheEmpty' : 'nothingLeft' };
}

export function findNextStep(state: RootState, run: PracticeRun): NextStep {
  return run.kind === 'adaptive' ? findAdaptiveStep(state, run) : findQueuedStep(state, run);
}
