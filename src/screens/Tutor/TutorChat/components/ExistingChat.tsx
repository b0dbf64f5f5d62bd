import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../../components/templates/Screen';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useServices } from '../../../../hooks/useServices';
import { useAppSelector } from '../../../../hooks/useStore';
import { getTutorThread } from '../../../../services/api/tutorApi';
import { selectUnsentMessage } from '../../../../store/tutor/selectors';
import { TutorFallback } from '../../components/TutorFallback';
import { getThreadQueryKey } from '../../hooks/tutorQueries';
import { useTutorExchanges } from '../../hooks/useTutorExchanges';
import { Chat } from './Chat';
import { ChatSkeleton } from './ChatSkeleton';

export function ExistingChat({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation('tutor');
  const { apiClient } = useServices();
  const navigation = useRootNavigation();
  // A thread whose first message is unsent exists only on the phone.
  const unsentMessage = useAppSelector(state => selectUnsentMessage(state, threadId));
  const [localContext] = useState(unsentMessage?.context);
  const exchangesQuery = useTutorExchanges(threadId);
  const threadQuery = useQuery({
    queryKey: getThreadQueryKey(threadId),
    queryFn: () => getTutorThread(apiClient, threadId),
    enabled: !localContext,
    // Every reply can change the thread's language, so a copy from an earlier visit is not reused.
    gcTime: 0,
  });
  const detail = threadQuery.data;
  const storedContext = useMemo(
    () => detail && { threadId, examId: detail.thread.examId, question: detail.question },
    [detail, threadId],
  );

  if (localContext) {
    return <Chat context={localContext} />;
  }
  if (storedContext && exchangesQuery.data) {
    return <Chat context={storedContext} threadLanguage={detail?.thread.language} />;
  }
  const combinedQuery = {
    error: threadQuery.error ?? exchangesQuery.error,
    isFetching: threadQuery.isFetching || exchangesQuery.isFetching,
    refetch: () => Promise.all([threadQuery.refetch(), exchangesQuery.refetch()]),
  };
  return (
    <Screen title={t('title')} titleAlign="left" onBack={navigation.goBack}>
      <TutorFallback query={combinedQuery} skeleton={<ChatSkeleton />} />
    </Screen>
  );
}
