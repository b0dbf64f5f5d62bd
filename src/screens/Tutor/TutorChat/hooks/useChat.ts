import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import type { TutorExchange, TutorIntent, TutorLanguage } from '../../../../services/api/tutorApi';
import { selectIsOffline } from '../../../../store/sync/selectors';
import { selectUnsentMessage } from '../../../../store/tutor/selectors';
import {
  type ThreadContext,
  type UnsentMessage,
  unsentMessageRemoved,
  unsentMessageSaved,
} from '../../../../store/tutor/slice';
import { formatIsoTime } from '../../../../utils/localDate';
import { type ExchangesQuery, useTutorExchanges } from '../../hooks/useTutorExchanges';
import { useTutorQuota } from '../../hooks/useTutorQuota';
import { useReplyStream } from './useReplyStream';

export type FailureReason = 'offline' | 'limitReached' | 'testInProgress' | 'unavailable';

export interface PendingExchange {
  message: UnsentMessage;
  /** Null while no request is running; `failureReason` then says why. */
  streamedText: string | null;
  failureReason: FailureReason;
  retryMessage: () => void;
  /** Moves the message's text back to the draft. */
  editMessage: () => void;
}

export interface ChatState {
  exchangesQuery: ExchangesQuery;
  exchanges: TutorExchange[];
  pendingExchange: PendingExchange | null;
  draft: string;
  setDraft: (draft: string) => void;
  sendMessage: (text: string, intent: TutorIntent | null) => void;
}

export function useChat(context: ThreadContext, language: TutorLanguage): ChatState {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const unsentMessage = useAppSelector(state => selectUnsentMessage(state, context.threadId));
  const exchangesQuery = useTutorExchanges(context.threadId);
  const quota = useTutorQuota();
  const stream = useReplyStream();
  const [draft, setDraft] = useState('');

  function submitMessage(message: UnsentMessage): void {
    dispatch(unsentMessageSaved(message));
    stream.requestReply(message);
  }

  function sendMessage(text: string, intent: TutorIntent | null): void {
    const createdAt = formatIsoTime(clock.now());
    submitMessage({ id: createUuid(), context, language, intent, text, createdAt });
  }

  function getFailureReason(): FailureReason {
    if (isOffline) {
      return 'offline';
    }
    if (quota?.remainingCount === 0) {
      return 'limitReached';
    }
    return stream.errorCode === 'test_in_progress' ? 'testInProgress' : 'unavailable';
  }

  function buildPendingExchange(message: UnsentMessage): PendingExchange {
    // The server may have finished the reply to a message from an earlier visit.
    const isCheckingForReply = exchangesQuery.isFetching && !stream.errorCode && !isOffline;
    return {
      message,
      streamedText: stream.streamedText ?? (isCheckingForReply ? '' : null),
      failureReason: getFailureReason(),
      retryMessage: () => submitMessage({ ...message, language }),
      editMessage() {
        stream.cancelRequest();
        setDraft(`${message.text}\n${draft}`.trim());
        dispatch(unsentMessageRemoved(context.threadId));
      },
    };
  }

  const exchanges = exchangesQuery.data ?? [];
  const isAnswered = exchanges.some(({ message }) => message.id === unsentMessage?.id);
  const pendingExchange = unsentMessage && !isAnswered ? buildPendingExchange(unsentMessage) : null;
  return { exchangesQuery, exchanges, pendingExchange, draft, setDraft, sendMessage };
}
