import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { CardList } from '../../../../components/organisms/CardList';
import { StateView } from '../../../../components/organisms/StateView';
import type { TestKind } from '../../../../store/testRuns/types';
import { createStyles } from '../../../../theme';
import { getDomainName } from '../../../common/examParts';
import { AnswerCard } from '../../components/AnswerCard';
import type { TestReport } from '../hooks/useTestReport';
import { groupReviewedItems, type ItemFilter } from '../reviewedItems';
import { NextStepCard } from './NextStepCard';
import { PaceCard } from './PaceCard';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreCard } from './ScoreCard';

const FILTERS_BY_KIND: Record<TestKind, ItemFilter[]> = {
  diagnostic: ['all', 'wrong', 'unanswered'],
  mock: ['all', 'wrong', 'flagged', 'unanswered'],
};
const HEADER_OVERLAP_DP = 44;
/** Keeps the gap navy when iOS bounces past the top of the list. */
const OVERSCROLL_DP = 600;

export function ReportBody({ kind, report }: { kind: TestKind; report: TestReport }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'report' });
  const styles = useStyles();
  const [filter, setFilter] = useState<ItemFilter>('all');
  const { exam, session, items } = report;
  const rowsByFilter = useMemo(() => groupReviewedItems(session, items), [session, items]);
  const unansweredCount = rowsByFilter.unanswered.length;
  const filterOptions = FILTERS_BY_KIND[kind].map(value => ({
    value,
    label: t(`filters.${value}`, { count: rowsByFilter[value].length }),
  }));

  const summary = (
    <Stack style={styles.summary}>
      <View style={styles.headerExtension} />
      <ScoreCard {...report} />
      <ScoreBreakdown {...report} />
      <PaceCard {...report} />
      <NextStepCard {...report} kind={kind} />
      <Stack gap="xs" style={styles.listHeading}>
        <SectionHeader title={t('questions')} />
        <ChipGroup
          label={t('filter')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
          isScrollable
        />
        {filter === 'wrong' && unansweredCount > 0 && (
          <Text variant="caption">{t('wrongIncludesUnanswered', { count: unansweredCount })}</Text>
        )}
      </Stack>
    </Stack>
  );

  return (
    <CardList
      data={rowsByFilter[filter]}
      hasTopPadding={false}
      renderItem={({ item: { id, position, ...row } }) => (
        <AnswerCard
          {...row}
          title={t('question', { position })}
          subtitle={getDomainName(exam, row.item.domainId)}
        />
      )}
      ListHeaderComponent={summary}
      ListEmptyComponent={
        <StateView
          illustration="caughtUp"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          isCompact
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  headerExtension: {
    position: 'absolute',
    top: -OVERSCROLL_DP,
    left: -spacing.gutter,
    right: -spacing.gutter,
    height: OVERSCROLL_DP + HEADER_OVERLAP_DP,
    backgroundColor: colors.backdropEnd,
  },
  listHeading: { marginTop: spacing.sm },
}));
