import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '../../components/atoms/Spinner';
import { Callout } from '../../components/molecules/Callout';
import { CardList } from '../../components/organisms/CardList';
import { TabScrollView } from '../../components/templates/TabScrollView';
import { usePullToRefetch } from '../../hooks/usePullToRefetch';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useTheme } from '../../theme';

/** The next page is requested this many screens before the end. */
const PREFETCH_SCREEN_COUNT = 3;

interface PagedListProps<Entry> {
  query: UseInfiniteQueryResult;
  /** Undefined until the first page has loaded. */
  entries: Entry[] | undefined;
  renderEntry: (entry: Entry) => ReactElement;
  /** Shown while `entries` is undefined. */
  fallback: ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** The cards of a paged query, with pull to refresh and a retry for a failed page. */
export function PagedList<Entry extends { id: string }>({
  query,
  entries,
  renderEntry,
  fallback,
  emptyState,
  header,
}: PagedListProps<Entry>): ReactElement {
  const { t } = useTranslation('common');
  const { spacing } = useTheme();
  const refreshProps = usePullToRefetch(query.refetch);

  if (!entries?.length) {
    return <TabScrollView {...refreshProps}>{entries ? emptyState : fallback}</TabScrollView>;
  }

  async function loadNextPage(): Promise<void> {
    // A query runs one request at a time, so a refetch in progress must finish first.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const footer =
    query.isFetchNextPageError && !query.isFetching ? (
      <Callout
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t('retry'), onPress: loadNextPage }}
      />
    ) : (
      <Spinner />
    );

  return (
    <CardList
      {...refreshProps}
      data={entries}
      renderItem={({ item }) => renderEntry(item)}
      hasTopPadding={false}
      ListHeaderComponent={header}
      ListFooterComponent={query.hasNextPage ? footer : null}
      ListFooterComponentStyle={{ paddingTop: spacing.lg }}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
    />
  );
}
