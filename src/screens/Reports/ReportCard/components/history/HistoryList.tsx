import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '../../../../../components/atoms/Spinner';
import { Stack } from '../../../../../components/atoms/Stack';
import { Callout } from '../../../../../components/molecules/Callout';
import { useAnswerHistory } from '../../../../../hooks/useReports';
import { formatDate, formatDuration } from '../../../../../i18n/formatters';
import { getErrorMessage } from '../../../../../i18n/getErrorMessage';
import type { HistoryEntry, HistoryQuery } from '../../../../../services/api/reportsApi';
import type { Exam } from '../../../../../services/api/types';
import { useTheme } from '../../../../../theme';
import { AnswerCard } from '../../../components/AnswerCard';
import { CardList } from '../../../components/CardList';
import { QueryFallback } from '../../../components/QueryFallback';
import { getDomainName } from '../../../examParts';
import { usePaywallOnRefusal } from '../../hooks/usePaywallOnRefusal';
import { usePullToRefetch } from '../../hooks/usePullToRefetch';
import { TabScrollView } from '../TabScrollView';

/** The next page is requested this many screens before the end. */
const PREFETCH_SCREEN_COUNT = 3;

interface HistoryListProps {
  exam: Exam;
  historyQuery: HistoryQuery;
  emptyState: ReactElement;
}

export function HistoryList({ exam, historyQuery, emptyState }: HistoryListProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { spacing } = useTheme();
  const query = useAnswerHistory(historyQuery);
  const { isRefreshing, onRefresh } = usePullToRefetch(query.refetch);
  usePaywallOnRefusal(query);

  if (!query.data)
    return (
      <TabScrollView>
        <QueryFallback query={query} />
      </TabScrollView>
    );
  if (query.data.length === 0) return <TabScrollView>{emptyState}</TabScrollView>;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderEntry(entry: HistoryEntry): ReactElement {
    const { item, answer, isCorrect, occurredAt, sessionKind, msTaken } = entry;
    const details = [
      formatDate(occurredAt),
      t(`sessionKind.${sessionKind}`),
      formatDuration(msTaken),
    ];
    return (
      <AnswerCard
        title={getDomainName(exam, item.domainId)}
        subtitle={details.join(' · ')}
        item={item}
        answer={answer}
        isCorrect={isCorrect}
      />
    );
  }

  const footer = (
    <Stack style={{ paddingTop: spacing.lg }}>
      {query.isFetchNextPageError && !query.isFetchingNextPage ? (
        <Callout
          tone="danger"
          message={getErrorMessage(query.error)}
          action={{ label: t('common:retry'), onPress: loadNextPage }}
        />
      ) : (
        <Spinner />
      )}
    </Stack>
  );
  return (
    <CardList
      data={query.data}
      keyExtractor={entry => entry.id}
      renderItem={({ item: entry }) => renderEntry(entry)}
      ListFooterComponent={query.hasNextPage ? footer : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}
