import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnswerHistory } from '../../../../../hooks/useReports';
import { formatDate, formatDuration } from '../../../../../i18n/formatters';
import type { HistoryEntry, HistoryQuery } from '../../../../../services/api/reportsApi';
import type { Exam } from '../../../../../services/api/types';
import { getDomainName } from '../../../../common/examParts';
import { PagedList } from '../../../../common/PagedList';
import { QueryFallback } from '../../../../common/QueryFallback';
import { AnswerCard } from '../../../components/AnswerCard';
import { ReportSkeleton } from '../../../components/ReportSkeleton';
import { usePaywallOnRefusal } from '../../hooks/usePaywallOnRefusal';

interface HistoryListProps {
  exam: Exam;
  historyQuery: HistoryQuery;
  emptyState: ReactElement;
}

export function HistoryList({ exam, historyQuery, emptyState }: HistoryListProps): ReactElement {
  const { t } = useTranslation('reports');
  const query = useAnswerHistory(historyQuery);
  usePaywallOnRefusal(query);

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

  return (
    <PagedList
      query={query}
      entries={query.data}
      renderEntry={renderEntry}
      fallback={<QueryFallback query={query} skeleton={<ReportSkeleton />} />}
      emptyState={emptyState}
    />
  );
}
