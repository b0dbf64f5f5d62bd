import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../../components/organisms/StateView';
import { useToast } from '../../../components/organisms/toast/useToast';
import { Screen } from '../../../components/templates/Screen';
import { useAppDispatch } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { synchronize } from '../../../store/sync/thunks';

export function PracticeUnavailableScreen({
  navigation,
  route,
}: RouteProps<'PracticeUnavailable'>): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { reason } = route.params;
  const isCacheEmpty = reason === 'cacheEmpty';
  const sync = useMutation({ mutationFn: () => dispatch(synchronize()) });

  function showSyncResult(isSynced: boolean): void {
    if (!isSynced) {
      showToast({ tone: 'danger', message: t('unavailable.cacheEmpty.failed') });
      return;
    }
    showToast({ tone: 'success', message: t('unavailable.cacheEmpty.restored') });
    navigation.goBack();
  }

  const retryAction = {
    label: t('common:retry'),
    isLoading: sync.isPending,
    onPress: () => sync.mutate(undefined, { onSuccess: showSyncResult }),
  };
  const buildSetAction = {
    label: t('unavailable.nothingLeft.action'),
    onPress: () => navigation.popTo('CustomSetBuilder', {}, { merge: true }),
  };

  return (
    <Screen title={t('unavailable.title')} onBack={navigation.goBack}>
      <StateView
        illustration={isCacheEmpty ? 'offline' : 'caughtUp'}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
        action={isCacheEmpty ? retryAction : buildSetAction}
        secondaryAction={{
          label: t('unavailable.openFlashcards'),
          onPress: () => navigation.replace('Flashcards'),
        }}
      />
    </Screen>
  );
}
