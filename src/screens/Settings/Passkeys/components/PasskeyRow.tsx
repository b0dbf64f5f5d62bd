import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/atoms/IconButton';
import { Spinner } from '../../../../components/atoms/Spinner';
import { ListRow } from '../../../../components/molecules/ListRow';
import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import { useRemovePasskey } from '../../../../hooks/usePasskeys';
import { formatDate } from '../../../../i18n/formatters';
import type { Passkey } from '../../../../services/api/passkeysApi';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const removal = useRemovePasskey();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id, name, createdAt, lastUsedAt } = passkey;
  const usageText = lastUsedAt ? t('usedOn', { date: formatDate(lastUsedAt, 'PP') }) : t('unused');

  function removePasskey(): void {
    setIsDialogOpen(false);
    removal.mutate(id);
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        iconTone="info"
        title={name}
        subtitle={`${t('createdOn', { date: formatDate(createdAt, 'PP') })}\n${usageText}`}
        action={
          removal.isPending ? (
            <Spinner />
          ) : (
            <IconButton
              icon={Trash}
              tone="danger"
              label={t('removeLabel', { name })}
              onPress={() => setIsDialogOpen(true)}
            />
          )
        }
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        icon={KeyRound}
        title={t('removeTitle')}
        message={t('removeMessage', { name })}
        confirmLabel={t('remove')}
        onConfirm={removePasskey}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
