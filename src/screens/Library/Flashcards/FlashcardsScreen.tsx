import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { Stack } from '../../../components/atoms/Stack';
import { SearchField } from '../../../components/molecules/SearchField';
import { StatRow } from '../../../components/molecules/StatRow';
import { CardList } from '../../../components/organisms/CardList';
import { StateView } from '../../../components/organisms/StateView';
import { Screen } from '../../../components/templates/Screen';
import { usePullToSync } from '../../../hooks/usePullToSync';
import type { RouteProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { SyncBanner } from '../../common/SyncBanner';
import { FlashcardPreview } from './components/FlashcardPreview';
import { StudyButtons } from './components/StudyButtons';
import { useFlashcardEntries } from './hooks/useFlashcardEntries';

export function FlashcardsScreen({ navigation }: RouteProps<'Flashcards'>): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'flashcards' });
  const { spacing } = useTheme();
  const refreshProps = usePullToSync();
  const entries = useFlashcardEntries();
  const [query, setQuery] = useState('');
  const openEditor = (): void => navigation.navigate('FlashcardEditor', {});
  const screenProps = {
    title: t('title'),
    onBack: navigation.goBack,
    actions: <IconButton icon={Plus} label={t('create')} onPress={openEditor} />,
    banner: <SyncBanner />,
  };

  if (entries.length === 0) {
    return (
      <Screen {...screenProps} {...refreshProps}>
        <StateView
          illustration="flashcards"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('emptyAction'), onPress: openEditor }}
        />
      </Screen>
    );
  }

  const searchTerms = query.toLowerCase().split(/\s+/).filter(Boolean);
  const matchingEntries = entries.filter(({ searchText }) =>
    searchTerms.every(term => searchText.includes(term)),
  );
  const isFiltered = searchTerms.length > 0;
  const dueCount = entries.filter(({ isDue }) => isDue).length;
  const stats = [
    { label: t('dueCount'), value: String(dueCount) },
    { label: t('scheduledCount'), value: String(entries.length - dueCount) },
    { label: t('totalCount'), value: String(entries.length) },
  ];

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        matchingEntries.length > 0 && (
          <StudyButtons entries={matchingEntries} isFiltered={isFiltered} />
        )
      }
    >
      <CardList
        {...refreshProps}
        data={matchingEntries}
        renderItem={({ item }) => <FlashcardPreview entry={item} />}
        ListHeaderComponent={
          <Stack style={{ marginBottom: spacing.md }}>
            <SearchField label={t('search')} value={query} onChangeText={setQuery} />
            {!isFiltered && (
              <Card>
                <StatRow stats={stats} />
              </Card>
            )}
          </Stack>
        }
        ListEmptyComponent={
          <StateView
            isCompact
            illustration="search"
            title={t('noResultsTitle')}
            message={t('noResultsMessage')}
          />
        }
      />
    </Screen>
  );
}
