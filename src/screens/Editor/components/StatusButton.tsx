import Archive from 'lucide-react-native/icons/archive';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { type StatusChange, useUpdateItemStatus } from '../hooks/useEditorItems';

interface StatusButtonProps {
  itemIds: string[];
  status: StatusChange['status'];
  label?: string;
  variant?: 'primary' | 'outline';
  onChanged?: () => void;
}

/** Publishes or retires `itemIds` after a confirmation. It fills its share of a `Row`. */
export function StatusButton({
  itemIds,
  status,
  label,
  variant,
  onChanged,
}: StatusButtonProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate, isPending } = useUpdateItemStatus();
  const actionLabel = t(`statusChange.${status}.action`);

  function changeStatus(): void {
    mutate(
      { ids: itemIds, status },
      { onSuccess: () => onChanged?.(), onSettled: () => setIsDialogOpen(false) },
    );
  }

  return (
    <>
      <Button
        label={label ?? actionLabel}
        variant={variant}
        isFlexible
        isDisabled={itemIds.length === 0}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon={status === 'published' ? Send : Archive}
        isDestructive={status === 'retired'}
        isLoading={isPending}
        title={t(`statusChange.${status}.title`, { count: itemIds.length })}
        message={t(`statusChange.${status}.message`)}
        confirmLabel={t(`statusChange.${status}.confirm`)}
        onConfirm={changeStatus}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
