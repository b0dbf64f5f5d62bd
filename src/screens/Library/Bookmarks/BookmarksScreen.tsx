import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { CardList } from '../../../components/organisms/CardList';
import { StateView } from '../../../components/organisms/StateView';
import { Screen } from '../../../components/templates/Screen';
import { usePullToSync } from '../../../hooks/usePullToSync';
import { useStartPractice } from '../../../hooks/useStartPractice';
import { useStartPracticeAction } from '../../../hooks/useStartPracticeAction';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectMaxCustomSetCount } from '../../../store/customSets/selectors';
import { selectActiveExam } from '../../../store/exams/selectors';
import { startCustomSet } from '../../../store/practice/queueThunks';
import { useTheme } from '../../../theme';
import { SyncBanner } from '../../common/SyncBanner';
import { BookmarkCard } from './components/BookmarkCard';
import { DownloadStatus } from './components/DownloadStatus';
import { useBookmarkedItems } from './hooks/useBookmarkedItems';

export function BookmarksScreen({ navigation }: RouteProps<'Bookmarks'>): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'bookmarks' });
  const { spacing } = useTheme();
  const refreshProps = usePullToSync();
  const { startPractice, isStarting } = useStartPractice();
  const practiceAction = useStartPracticeAction(t('emptyAction'));
  const { domains } = useAppSelector(selectActiveExam);
  const maxCount = useAppSelector(selectMaxCustomSetCount);
  const { items, ...download } = useBookmarkedItems();
  const downloadStatus = download.missingCount > 0 ? <DownloadStatus {...download} /> : null;
  const screenProps = { title: t('title'), onBack: navigation.goBack, banner: <SyncBanner /> };

  function practiceBookmarks(): void {
    const domainIds = domains.map(({ id }) => id);
    startPractice(
      startCustomSet({ source: 'bookmarked', mode: 'questions', count: maxCount, domainIds }),
    );
  }

  if (items.length === 0) {
    return (
      <Screen {...screenProps} {...refreshProps}>
        {downloadStatus ?? (
          <StateView
            illustration="bookmarks"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={practiceAction}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      subtitle={t('count', { count: items.length + download.missingCount })}
      isScrollable={false}
      footer={
        <Button
          label={items.length > maxCount ? t('practiceSample', { count: maxCount }) : t('practice')}
          isLoading={isStarting}
          onPress={practiceBookmarks}
        />
      }
    >
      <CardList
        {...refreshProps}
        data={items}
        renderItem={({ item }) => <BookmarkCard item={item} />}
        ListFooterComponent={downloadStatus}
        ListFooterComponentStyle={{ marginTop: spacing.md }}
      />
    </Screen>
  );
}
