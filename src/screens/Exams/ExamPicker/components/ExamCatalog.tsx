import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupByKey } from '../../../../../engine/src/index.ts';
import { Stack } from '../../../../components/atoms/Stack';
import { SearchField } from '../../../../components/molecules/SearchField';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { StateView } from '../../../../components/organisms/StateView';
import type { NewEnrollment } from '../../../../services/api/enrollmentsApi';
import type { Exam } from '../../../../services/api/types';
import { useTheme } from '../../../../theme';
import { listCatalogEntries } from '../catalogEntries';
import { CatalogCard } from './CatalogCard';

/** Keyed by the name of the catalog entry, in the order of selection. */
export type ExamSelections = ReadonlyMap<string, NewEnrollment>;

interface ExamCatalogProps {
  exams: Exam[];
  selections: ExamSelections;
  onChange: (selections: ExamSelections) => void;
}

export function ExamCatalog({ exams, selections, onChange }: ExamCatalogProps): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'picker' });
  const { spacing } = useTheme();
  const [searchText, setSearchText] = useState('');
  const entries = listCatalogEntries(exams, searchText);
  const entriesByCountry = groupByKey(entries, entry => entry.exams[0].country);

  function changeSelection(entryName: string, selection: NewEnrollment | null): void {
    const nextSelections = new Map(selections);
    if (selection) {
      nextSelections.set(entryName, selection);
    } else {
      nextSelections.delete(entryName);
    }
    onChange(nextSelections);
  }

  return (
    <>
      <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      {[...entriesByCountry].map(([country, countryEntries]) => (
        <Stack key={country} gap="sm" style={{ marginTop: spacing.xs }}>
          <SectionHeader variant="overline" title={t(`country.${country}`)} />
          {countryEntries.map(entry => (
            <CatalogCard
              key={entry.name}
              entry={entry}
              selection={selections.get(entry.name) ?? null}
              onChange={selection => changeSelection(entry.name, selection)}
            />
          ))}
        </Stack>
      ))}
      {entries.length === 0 && (
        <StateView
          illustration="search"
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}
          action={{ label: t('showAll'), onPress: () => setSearchText('') }}
          isCompact
        />
      )}
    </>
  );
}
