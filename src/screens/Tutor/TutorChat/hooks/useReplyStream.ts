import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch } from '../../../../hooks/useStore';
import { ApiError, getErrorCode } from '../../../../services/api/apiError';
import { sendTutorMessage } from '../../../../services/api/tutorApi';
import type { Schemas } from '../../../../services/api/types';
import { refreshUser } from '../../../../store/account/thunks';
import type { UnsentMessage } from '../../../../store/tutor/slice';
import { QUOTA_QUERY_KEY, THREADS_QUERY_KEY } from '../../hooks/tutorQueries';
import { cacheExchange } from '../../hooks/useTutorExchanges';

interface ReplyStream {
  /** The reply so far, or null while no request is running. */
  streamedText: string | null;
  errorCode: string | null;
  requestReply(message: UnsentMessage): void;
  cancelRequest(): void;
}

function buildRequest(message: UnsentMessage): Schemas['SendTutorMessageRequest'] {
  const { id, language, intent, text } = message;
  const { threadId, examId, question } = message.context;
  const questionFields = question && {
    itemId: question.item.id,
    itemRevision: question.item.revision,
    answer: question.answer,
  };
  return { id, threadId, examId, language, intent, text, ...questionFields };
}

export function useReplyStream(): ReplyStream {
  const { apiClient, queryClient } = useServices();
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler('tutor');
  const [text, setText] = useState('');
  const controllerRef = useRef<AbortController | null>(null);

  // Sign-out does not cancel a request that has its own signal, but it unmounts the screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    // A request made offline starts when the connection returns.
    networkMode: 'online',
    mutationFn: ({ message, signal }: { message: UnsentMessage; signal: AbortSignal }) =>
      sendTutorMessage(apiClient, buildRequest(message), { signal, onText: setText }),
    async onSuccess({ exchange, quota }, { message }) {
      await cacheExchange(queryClient, message.context.threadId, exchange);
      queryClient.setQueryData(QUOTA_QUERY_KEY, quota);
      void queryClient.invalidateQueries({ queryKey: THREADS_QUERY_KEY });
      AccessibilityInfo.announceForAccessibility(convertMarkdownToText(exchange.reply.text));
    },
    async onError(error) {
      const code = getErrorCode(error);
      if (code === 'pro_required' || !(error instanceof ApiError)) {
        handleError(error);
      }
      if (code === 'tutor_consent_required') {
        await dispatch(refreshUser()).catch(handleError);
      }
      if (code === 'tutor_limit_reached') {
        await queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
      }
    },
  });

  function cancelRequest(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  function requestReply(message: UnsentMessage): void {
    cancelRequest();
    controllerRef.current = new AbortController();
    setText('');
    mutation.mutate({ message, signal: controllerRef.current.signal });
  }

  return {
    streamedText: mutation.isPending && !mutation.isPaused ? text : null,
    errorCode: getErrorCode(mutation.error),
    requestReply,
    cancelRequest,
  };
}
