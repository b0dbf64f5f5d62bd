import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../../components/atoms/Chip';
import { ChipRow } from '../../../../../components/molecules/ChipRow';
import { Toolbar } from '../../../../../components/molecules/Toolbar';
import { StateView } from '../../../../../components/organisms/StateView';
import { useRootNavigation } from '../../../../../hooks/useRootNavigation';
import { useStartPracticeAction } from '../../../../../hooks/useStartPracticeAction';
import { useAppSelector } from '../../../../../hooks/useStore';
import { selectIsPro } from '../../../../../store/account/selectors';
import { selectLocalDate } from '../../../../../store/clock/selectors';
import { selectActiveExam } from '../../../../../store/exams/selectors';
import { createStyles } from '../../../../../theme';
import { HistoryFilterBar } from './HistoryFilterBar';
import { buildHistoryQuery, hasFilter, type HistoryFilters } from './historyFilters';
import { HistoryList } from './HistoryList';

export function HistoryTab(): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'history' });
  const navigation = useRootNavigation();
  const styles = useStyles();
  const exam = useAppSelector(selectActiveExam);
  const isPro = useAppSelector(selectIsPro);
  const today = useAppSelector(selectLocalDate);
  const practiceAction = useStartPracticeAction();
  const [selectedFilters, setSelectedFilters] = useState<HistoryFilters>({});
  const filters = isPro ? selectedFilters : {};
  const historyQuery = buildHistoryQuery(exam.id, filters, today);

  const emptyState = hasFilter(filters) ? (
    <StateView
      illustration="search"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: t('clearFilters'), onPress: () => setSelectedFilters({}) }}
    />
  ) : (
    <StateView
      illustration="empty"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={practiceAction}
    />
  );

  return (
    <>
      <Toolbar style={styles.filters}>
        {isPro ? (
          <HistoryFilterBar filters={filters} onChange={setSelectedFilters} />
        ) : (
          <ChipRow>
            <Chip
              label={t('lockedFilters')}
              icon={Lock}
              onPress={() => navigation.navigate('Paywall', { reason: 'reportCard' })}
            />
          </ChipRow>
        )}
      </Toolbar>
      <HistoryList
        key={JSON.stringify(historyQuery)}
        exam={exam}
        historyQuery={historyQuery}
        emptyState={emptyState}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filters: { marginTop: -spacing.md, paddingVertical: spacing.xs },
}));
