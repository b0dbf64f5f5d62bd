import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from '../../../components/atoms/Spinner';
import { Callout } from '../../../components/molecules/Callout';
import { ScreenScrollView } from '../../../components/templates/ScreenScrollView';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { createStyles } from '../../../theme';
import { CardList } from '../../Library/components/CardList';
import { usePullToRefetch } from '../../Reports/ReportCard/hooks/usePullToRefetch';
import type { PagedEntries } from '../hooks/editorCache';
import { EditorFallback } from './EditorFallback';

const PREFETCH_SCREEN_COUNT = 2;

interface PagedListProps<Entry> {
  query: UseInfiniteQueryResult<PagedEntries<Entry>>;
  renderEntry: (entry: Entry) => ReactElement;
  emptyState: ReactElement;
}

export function PagedList<Entry extends { id: string }>({
  query,
  renderEntry,
  emptyState,
}: PagedListProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshProps = usePullToRefetch(query.refetch);

  if (!query.data?.entries.length) {
    return (
      <ScreenScrollView {...refreshProps}>
        <View style={styles.state}>
          {query.data ? emptyState : <EditorFallback query={query} />}
        </View>
      </ScreenScrollView>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const footer = (
    <View style={styles.footer}>
      {query.isFetchNextPageError && !query.isFetching ? (
        <Callout
          tone="danger"
          message={getErrorMessage(query.error)}
          action={{ label: t('retry'), onPress: loadNextPage }}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
  return (
    <CardList
      {...refreshProps}
      data={query.data.entries}
      renderItem={({ item }) => renderEntry(item)}
      contentContainerStyle={styles.content}
      ListFooterComponent={query.hasNextPage ? footer : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  state: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  footer: { paddingTop: spacing.lg },
}));
