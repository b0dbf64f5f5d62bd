import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { signOut } from '../../../../store/auth/thunks';
import { selectPendingAnswerCount } from '../../../../store/outbox/selectors';
import { useTheme } from '../../../../theme';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { spacing } = useTheme();
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const pendingAnswerCount = useAppSelector(selectPendingAnswerCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasPendingAnswers = pendingAnswerCount > 0;

  return (
    <>
      <Button
        variant="outline"
        icon={LogOut}
        label={t('action')}
        onPress={() => setIsDialogOpen(true)}
        style={{ marginTop: spacing.md }}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive={hasPendingAnswers}
        icon={hasPendingAnswers ? CloudOff : LogOut}
        title={hasPendingAnswers ? t('unsyncedTitle', { count: pendingAnswerCount }) : t('title')}
        message={t(hasPendingAnswers ? 'unsyncedMessage' : 'message')}
        confirmLabel={t(hasPendingAnswers ? 'unsyncedAction' : 'confirm')}
        onConfirm={() => void dispatch(signOut()).catch(handleError)}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
