import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { MIN_CALIBRATION_RESPONSE_COUNT } from '../../../../engine/src/index.ts';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { SearchField } from '../../../components/molecules/SearchField';
import { Toolbar } from '../../../components/molecules/Toolbar';
import { StateView } from '../../../components/organisms/StateView';
import { Screen } from '../../../components/templates/Screen';
import type { RouteProps } from '../../../navigation/types';
import type { ItemFilter, ItemListEntry } from '../../../services/api/editorApi';
import { PagedList } from '../../common/PagedList';
import { EditorFallback } from '../components/EditorFallback';
import { StatusButton } from '../components/StatusButton';
import { useItemList } from '../hooks/useEditorItems';
import { useEditorOverview } from '../hooks/useEditorOverview';
import { FilterBar } from './components/FilterBar';
import { ItemCard } from './components/ItemCard';
import { SelectionBar } from './components/SelectionBar';
import { useItemSelection } from './hooks/useItemSelection';

const SEARCH_DELAY_MS = 250;

export function EditorItemsScreen({ navigation, route }: RouteProps<'EditorItems'>): ReactElement {
  const { t } = useTranslation('editor');
  const exams = useEditorOverview().data?.exams ?? [];
  const [chipFilter, setChipFilter] = useState<ItemFilter>(route.params);
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const filter = { ...chipFilter, search };
  const query = useItemList(filter);
  const selection = useItemSelection(filter);
  const { examId, ...narrowingFilter } = filter;

  function openNewItem(): void {
    navigation.navigate('EditorItemForm', { examId: examId ?? route.params.examId });
  }

  function clearFilters(): void {
    setChipFilter({ examId });
    setSearchText('');
  }

  function renderEntry(entry: ItemListEntry): ReactElement {
    const openItem = (): void => navigation.navigate('EditorItem', { itemId: entry.id });
    const toggleItem = (): void => selection.toggleItem(entry.id);
    return (
      <ItemCard
        entry={entry}
        exam={exams.find(({ id }) => id === entry.examId)}
        isSelected={selection.selectedIds?.has(entry.id)}
        onPress={selection.selectedIds ? toggleItem : openItem}
        onLongPress={toggleItem}
      />
    );
  }

  const emptyState = Object.values(narrowingFilter).some(Boolean) ? (
    <StateView
      illustration="search"
      title={t('list.noMatchTitle')}
      message={
        filter.problem === 'suspectedKey'
          ? t('list.noFlagMessage', { minimum: MIN_CALIBRATION_RESPONSE_COUNT })
          : t('list.noMatchMessage')
      }
      action={{ label: t('list.clearFilters'), onPress: clearFilters }}
      isCompact
    />
  ) : (
    <StateView
      illustration="empty"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('list.emptyAction'), onPress: openNewItem }}
      isCompact
    />
  );
  const statusProps = {
    itemIds: [...(selection.selectedIds ?? [])],
    onChanged: selection.endSelection,
  };

  return (
    <Screen
      title={t('list.title')}
      onBack={navigation.goBack}
      actions={<IconButton icon={Plus} label={t('form.createTitle')} onPress={openNewItem} />}
      isScrollable={false}
      footer={
        selection.selectedIds && (
          <Row>
            <StatusButton {...statusProps} status="retired" variant="outline" />
            <StatusButton {...statusProps} status="published" />
          </Row>
        )
      }
    >
      <Toolbar gap="none" style={{ paddingBottom: 0 }}>
        <Stack gap="xs">
          <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
          <FilterBar exams={exams} filter={chipFilter} onChange={setChipFilter} />
        </Stack>
        <SelectionBar totalCount={query.data?.totalCount} selection={selection} />
      </Toolbar>
      <PagedList
        query={query}
        entries={query.data?.entries}
        fallback={<EditorFallback query={query} />}
        renderEntry={renderEntry}
        emptyState={emptyState}
      />
    </Screen>
  );
}
