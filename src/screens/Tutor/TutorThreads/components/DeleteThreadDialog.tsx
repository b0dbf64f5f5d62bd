import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import { useToast } from '../../../../components/organisms/toast/useToast';
import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch } from '../../../../hooks/useStore';
import { deleteTutorThread } from '../../../../services/api/tutorApi';
import { unsentMessageRemoved } from '../../../../store/tutor/slice';
import { getThreadQueryKey, THREADS_QUERY_KEY } from '../../hooks/tutorQueries';

interface DeleteThreadDialogProps {
  threadId: string;
  onClose: () => void;
}

export function DeleteThreadDialog({ threadId, onClose }: DeleteThreadDialogProps): ReactElement {
  const { t } = useTranslation(['tutor', 'common']);
  const { apiClient, queryClient } = useServices();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler('tutor');
  const deletion = useMutation({
    mutationFn: () => deleteTutorThread(apiClient, threadId),
    async onSuccess() {
      dispatch(unsentMessageRemoved(threadId));
      queryClient.removeQueries({ queryKey: getThreadQueryKey(threadId) });
      await queryClient.invalidateQueries({ queryKey: THREADS_QUERY_KEY });
      showToast({ message: t('threads.deleted') });
    },
    onError: handleError,
    onSettled: onClose,
  });

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon={Trash}
      title={t('threads.deleteTitle')}
      message={t('threads.deleteMessage')}
      confirmLabel={t('common:delete')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
