import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '../../components/atoms/Logo';
import { Spinner } from '../../components/atoms/Spinner';
import { Text } from '../../components/atoms/Text';
import { ErrorState } from '../../components/organisms/ErrorState';
import { Screen } from '../../components/templates/Screen';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { signOut } from '../../store/auth/thunks';
import { selectIsServerReachable } from '../../store/sync/selectors';
import { createStyles } from '../../theme';

/** Shown after the first sign-in on a phone, until the account's state has been downloaded. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation('app');
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const { isRefreshing, onRefresh } = usePullToSync();

  return (
    <Screen>
      {isServerReachable ? (
        <View style={styles.content}>
          <Logo size={72} />
          <Text role="heading" variant="title" align="center">
            {t('restore.title')}
          </Text>
          <Text tone="muted" align="center">
            {t('restore.message')}
          </Text>
          <Spinner />
        </View>
      ) : (
        <ErrorState
          illustration="offline"
          title={t('restore.errorTitle')}
          message={t('errors.unreachable')}
          onRetry={onRefresh}
          isRetrying={isRefreshing}
          secondaryAction={{ label: t('restore.signOut'), onPress: () => void dispatch(signOut()) }}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
}));
