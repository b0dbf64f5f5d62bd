import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../../../components/molecules/ListSkeleton';
import { StateView } from '../../../components/organisms/StateView';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { getErrorCode } from '../../../services/api/apiError';
import { QueryFallback, type QueryFallbackProps } from '../../common/QueryFallback';

/** The loading, offline, error or no-access state of a query without data. */
export function EditorFallback({ query }: Pick<QueryFallbackProps, 'query'>): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useRootNavigation();

  if (getErrorCode(query.error) !== 'editor_required') {
    return (
      <QueryFallback query={query} skeleton={<ListSkeleton rowCount={6} hasIcons={false} />} />
    );
  }
  return (
    <StateView
      illustration="locked"
      title={t('locked.title')}
      message={getErrorMessage(query.error)}
      action={{ label: t('locked.action'), onPress: () => navigation.popToTop() }}
    />
  );
}
