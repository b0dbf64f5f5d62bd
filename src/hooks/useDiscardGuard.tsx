import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components/organisms/ConfirmDialog';
import { useRootNavigation } from './useRootNavigation';

interface DiscardGuard {
  /** The screen renders this dialog. */
  discardDialog: ReactElement;
  /** Goes back without asking, after the draft was saved or deleted. */
  leaveScreen(): void;
}

/** Asks before a back action discards a form's unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation('app', { keyPrefix: 'discard' });
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  function leaveScreen(): void {
    isLeavingRef.current = true;
    navigation.goBack();
  }

  const discardDialog = (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      isDestructive
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveScreen };
}
