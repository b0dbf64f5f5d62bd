import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/molecules/Callout';
import { OfflineBanner } from '../../components/molecules/OfflineBanner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPendingAnswerCount, selectRejectedEntries } from '../../store/outbox/selectors';
import { rejectedEntriesDismissed } from '../../store/outbox/slice';
import { selectIsServerReachable } from '../../store/sync/selectors';
import { createStyles } from '../../theme';

function SavedAnswersBanner(): ReactElement {
  return <OfflineBanner savedAnswerCount={useAppSelector(selectPendingAnswerCount)} />;
}

/** The most urgent of a failed write, a missing connection and rejected uploads. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('app', { keyPrefix: 'sync' });
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const hasWriteFailed = useAppSelector(state => state.persistence.hasWriteFailed);
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const rejectedCount = useAppSelector(state => selectRejectedEntries(state).length);

  if (hasWriteFailed) {
    return (
      <Callout
        tone="danger"
        title={t('writeFailedTitle')}
        message={t('writeFailedMessage')}
        style={styles.banner}
      />
    );
  }
  if (!isServerReachable) {
    return <SavedAnswersBanner />;
  }
  if (rejectedCount === 0) {
    return null;
  }
  return (
    <Callout
      tone="warning"
      message={t('rejected', { count: rejectedCount })}
      action={{ label: t('dismiss'), onPress: () => dispatch(rejectedEntriesDismissed()) }}
      style={styles.banner}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { borderRadius: 0, paddingHorizontal: spacing.gutter },
}));
