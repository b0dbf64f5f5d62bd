import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/atoms/IconButton';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';

interface DeleteButtonProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  onDelete: () => void;
}

/** A header action that asks for confirmation before `onDelete`. */
export function DeleteButton({
  label,
  confirmationTitle,
  confirmationMessage,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation('common');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    onDelete();
  }

  return (
    <>
      <IconButton icon={Trash} tone="danger" label={label} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        icon={Trash}
        title={confirmationTitle}
        message={confirmationMessage}
        confirmLabel={t('delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
