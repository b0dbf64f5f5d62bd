import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Skeleton } from '../../../../components/atoms/Skeleton';
import { Spinner } from '../../../../components/atoms/Spinner';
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
import { createStyles } from '../../../../theme';
import { LoadFailure } from '../../components/LoadFailure';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useTutorQuota } from '../../hooks/useTutorQuota';
import { useTutorThreads } from '../hooks/useTutorThreads';
import { DeleteThreadDialog } from './DeleteThreadDialog';
import { NewChatCard } from './NewChatCard';
import { ThreadCard } from './ThreadCard';

export function ThreadList(): ReactElement {
  const { t } = useTranslation(['tutor', 'common']);
  const styles = useStyles();
  const navigation = useRootNavigation();
  const exam = useAppSelector(selectActiveExam);
  const isOffline = useAppSelector(selectIsOffline);
  const quota = useTutorQuota();
  const { threads, query } = useTutorThreads();
  const [threadIdToDelete, setThreadIdToDelete] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const startChat = (): void => navigation.navigate('TutorChat', {});

  function refreshThreads(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function renderEmptyState(): ReactElement {
    if (query.isError) return <LoadFailure error={query.error} onRetry={refreshThreads} />;
    if (query.isPending) {
      return (
        <Stack gap="xl">
          <Skeleton height={164} radius="card" />
          <ListSkeleton hasIcons />
        </Stack>
      );
    }
    return (
      <StateView
        illustration="tutor"
        title={t('threads.emptyTitle')}
        message={t('threads.emptyMessage', { exam: exam.shortName })}
        action={{ label: t('threads.newChat'), icon: Plus, onPress: startChat }}
      />
    );
  }

  const header = (
    <Stack gap="lg">
      <NewChatCard exam={exam} onPress={startChat} />
      <OfflineNotice />
      {query.isError && !isOffline && (
        <Callout
          tone="warning"
          message={getErrorMessage(query.error)}
          action={{ label: t('common:retry'), onPress: refreshThreads }}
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
      hasPadding={false}
    >
      <FlatList
        data={threads}
        renderItem={({ item: thread }) => (
          <ThreadCard
            thread={thread}
            onOpen={() => navigation.navigate('TutorChat', { threadId: thread.id })}
            onDelete={() => setThreadIdToDelete(thread.id)}
          />
        )}
        ListHeaderComponent={threads.length > 0 ? header : null}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
        refreshing={isRefreshing}
        onRefresh={refreshThreads}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
        }}
      />
      {threadIdToDelete && (
        <DeleteThreadDialog threadId={threadIdToDelete} onClose={() => setThreadIdToDelete(null)} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.gutter },
  footer: { paddingTop: spacing.lg },
}));
