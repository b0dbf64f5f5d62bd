import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../../../components/atoms/Skeleton';
import { Stack } from '../../../../components/atoms/Stack';
import { Callout } from '../../../../components/molecules/Callout';
import { ListSkeleton } from '../../../../components/molecules/ListSkeleton';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { StateView } from '../../../../components/organisms/StateView';
import { Screen } from '../../../../components/templates/Screen';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { getErrorMessage } from '../../../../i18n/getErrorMessage';
import { selectActiveExam } from '../../../../store/exams/selectors';
import { selectIsOffline } from '../../../../store/sync/selectors';
import { useTheme } from '../../../../theme';
import { PagedList } from '../../../common/PagedList';
import { OfflineNotice } from '../../components/OfflineNotice';
import { TutorFallback } from '../../components/TutorFallback';
import { useTutorQuota } from '../../hooks/useTutorQuota';
import { useTutorThreads } from '../hooks/useTutorThreads';
import { DeleteThreadDialog } from './DeleteThreadDialog';
import { NewChatCard } from './NewChatCard';
import { ThreadCard } from './ThreadCard';

export function ThreadList(): ReactElement {
  const { t } = useTranslation(['tutor', 'common']);
  const { spacing } = useTheme();
  const navigation = useRootNavigation();
  const exam = useAppSelector(selectActiveExam);
  const isOffline = useAppSelector(selectIsOffline);
  const quota = useTutorQuota();
  const { threads, query } = useTutorThreads();
  const [threadIdToDelete, setThreadIdToDelete] = useState<string | null>(null);
  const startChat = (): void => navigation.navigate('TutorChat', {});

  const skeleton = (
    <Stack gap="xl" style={{ paddingTop: spacing.gutter }}>
      <Skeleton height={164} radius="card" />
      <ListSkeleton />
    </Stack>
  );

  const emptyState = (
    <StateView
      illustration="tutor"
      title={t('threads.emptyTitle')}
      message={t('threads.emptyMessage', { exam: exam.shortName })}
      action={{ label: t('threads.newChat'), icon: Plus, onPress: startChat }}
    />
  );

  const header = (
    <Stack gap="lg" style={{ paddingTop: spacing.gutter, paddingBottom: spacing.sm }}>
      <NewChatCard exam={exam} onPress={startChat} />
      <OfflineNotice />
      {query.isError && !isOffline && (
        <Callout
          tone="warning"
          message={getErrorMessage(query.error)}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      )}
      <SectionHeader title={t('threads.recent')} variant="overline" />
    </Stack>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={quota && t('messagesLeft', { count: quota.remainingCount })}
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <PagedList
        query={query}
        entries={threads.length > 0 || query.isSuccess ? threads : undefined}
        renderEntry={thread => (
          <ThreadCard
            thread={thread}
            onOpen={() => navigation.navigate('TutorChat', { threadId: thread.id })}
            onDelete={() => setThreadIdToDelete(thread.id)}
          />
        )}
        header={header}
        fallback={<TutorFallback query={query} skeleton={skeleton} />}
        emptyState={emptyState}
      />
      {threadIdToDelete && (
        <DeleteThreadDialog threadId={threadIdToDelete} onClose={() => setThreadIdToDelete(null)} />
      )}
    </Screen>
  );
}
