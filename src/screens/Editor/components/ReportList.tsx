import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../../components/organisms/StateView';
import type { InboxFilter } from '../../../services/api/editorApi';
import { PagedList } from '../../common/PagedList';
import { useInboxReports } from '../hooks/useInbox';
import { EditorFallback } from './EditorFallback';
import { InboxCard } from './InboxCard';

export function ReportList({ filter }: { filter: InboxFilter }): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'inbox' });
  const query = useInboxReports(filter);
  const state = filter.isResolved ? 'resolved' : 'open';
  return (
    <PagedList
      query={query}
      entries={query.data?.entries}
      fallback={<EditorFallback query={query} />}
      renderEntry={report => <InboxCard report={report} canOpenItem={!filter.itemId} />}
      emptyState={
        <StateView
          illustration={filter.isResolved ? 'empty' : 'caughtUp'}
          title={t(`${state}.emptyTitle`)}
          message={t(`${state}.emptyMessage`)}
        />
      }
    />
  );
}
