import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Callout } from '../../../../components/molecules/Callout';
import { QuestionView } from '../../../../components/organisms/question/QuestionView';
import { Sheet } from '../../../../components/organisms/Sheet';
import { useAppSelector } from '../../../../hooks/useStore';
import type { TutorExchange } from '../../../../services/api/tutorApi';
import { selectIsOffline } from '../../../../store/sync/selectors';
import type { ThreadContext } from '../../../../store/tutor/slice';
import { createStyles } from '../../../../theme';
import { useAutoScroll } from '../hooks/useAutoScroll';
import type { ChatState } from '../hooks/useChat';
import { useIsTallWindow } from '../hooks/useIsTallWindow';
import { PendingExchangeView } from './PendingExchangeView';
import { StoredExchangeView } from './StoredExchangeView';
import { ThreadQuestion } from './ThreadQuestion';

interface ExchangeListProps {
  context: ThreadContext;
  chat: ChatState;
  emptyState: ReactElement;
}

/** The last exchange is the list's footer, so it is always rendered and can be measured. */
export function ExchangeList({ context, chat, emptyState }: ExchangeListProps): ReactElement {
  const { t } = useTranslation(['tutor', 'common']);
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);
  const isQuestionPinned = useIsTallWindow();
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);
  const openQuestion = useCallback(() => setIsQuestionOpen(true), []);
  const { question } = context;
  const { exchanges, exchangesQuery: query, pendingExchange } = chat;
  const lastExchange = pendingExchange ?? exchanges.at(-1);
  const {
    listRef,
    isPaused,
    pauseScroll,
    handleContentSizeChange,
    handleListLayout,
    handleLastExchangeLayout,
  } = useAutoScroll<TutorExchange>(lastExchange?.message.id);

  function loadEarlierExchanges(): void {
    pauseScroll();
    void query.fetchNextPage();
  }

  const questionCard = question && <ThreadQuestion question={question} onPress={openQuestion} />;
  const header = (
    <>
      {!isQuestionPinned && questionCard}
      {query.isError && !isOffline && (
        <Callout
          tone="warning"
          message={t('chat.historyFailed')}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
          style={styles.callout}
        />
      )}
      {query.hasNextPage && (
        <Button
          label={t('chat.showEarlier')}
          variant="link"
          isCompact
          isLoading={query.isFetchingNextPage}
          onPress={loadEarlierExchanges}
        />
      )}
    </>
  );
  const footer = lastExchange && (
    <View key={lastExchange.message.id} onLayout={handleLastExchangeLayout} style={styles.footer}>
      {'reply' in lastExchange ? (
        <StoredExchangeView context={context} exchange={lastExchange} />
      ) : (
        <PendingExchangeView exchange={lastExchange} />
      )}
    </View>
  );

  return (
    <>
      {isQuestionPinned && <View style={styles.pinned}>{questionCard}</View>}
      <FlatList
        ref={listRef}
        data={exchanges.filter(exchange => exchange !== lastExchange)}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <StoredExchangeView context={context} exchange={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={lastExchange ? null : emptyState}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={isPaused ? { minIndexForVisible: 0 } : undefined}
        onContentSizeChange={handleContentSizeChange}
        onLayout={handleListLayout}
        onScrollBeginDrag={pauseScroll}
      />
      {question && (
        <Sheet
          isOpen={isQuestionOpen}
          onClose={() => setIsQuestionOpen(false)}
          title={t('question.title')}
          subtitle={question.item.topic}
        >
          <QuestionView item={question.item} submittedAnswer={question.answer} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  pinned: { paddingHorizontal: spacing.gutter },
  callout: { marginTop: spacing.md },
  footer: { paddingBottom: spacing.md },
}));
