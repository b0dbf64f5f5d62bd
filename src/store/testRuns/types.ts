import type { Timestamp } from '../../../engine/src/index.ts';
import type { Item, Session, SessionAnswer } from '../../services/api/types';
import type { AnswerDraft } from '../../utils/answerDraft';

export type TestKind = 'diagnostic' | 'mock';

/** A `SessionAnswer` that can still change. */
export interface TestResponse extends Omit<SessionAnswer, 'answer'> {
  draft: AnswerDraft;
}

/** A diagnostic or a mock. It holds everything needed to finish the test offline. */
export interface TestRun {
  session: Session;
  items: Item[];
  choiceOrdersByItemId: Record<string, string[]>;
  responsesByItemId: Record<string, TestResponse>;
  currentItemIndex: number;
  /** Device time from which the current item's answer time is counted. */
  itemTimerStartedAt: Timestamp;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The latest server time that the run has seen. Its clock never goes back before it. */
  latestServerTime: Timestamp;
  /** The mock was submitted because its time ran out, and its report has not been opened yet. */
  isReportPending: boolean;
}
