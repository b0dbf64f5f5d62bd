import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '../../../components/atoms/Spinner';
import { ListRow } from '../../../components/molecules/ListRow';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useAppDispatch } from '../../../hooks/useStore';
import { shareAccountExport } from '../../../store/settings/accountThunks';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const { mutate, isPending } = useMutation({
    mutationFn: () => dispatch(shareAccountExport()),
    onError: handleError,
  });
  return (
    <ListRow
      icon={Download}
      iconTone="info"
      title={t('title')}
      subtitle={t(isPending ? 'preparing' : 'subtitle')}
      action={isPending && <Spinner />}
      isDisabled={isPending}
      onPress={mutate}
    />
  );
}
