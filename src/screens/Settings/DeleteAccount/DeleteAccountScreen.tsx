import { useMutation } from '@tanstack/react-query';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { Callout } from '../../../components/molecules/Callout';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { Screen } from '../../../components/templates/Screen';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useManageSubscription } from '../../../hooks/useManageSubscription';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatEmail } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/types';
import { selectUser } from '../../../store/account/selectors';
import { deleteAccountAndLocalData } from '../../../store/settings/accountThunks';
import { useTheme } from '../../../theme';
import { ExportRow } from '../components/ExportRow';

const ERASED_CATEGORIES = [
  { name: 'progress', icon: ChartLine },
  { name: 'library', icon: Layers },
  { name: 'tutor', icon: Sparkles },
  { name: 'identity', icon: UserRound },
] as const;

export function DeleteAccountScreen({ navigation }: RouteProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { spacing } = useTheme();
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const { email } = useAppSelector(selectUser);
  const manageSubscription = useManageSubscription();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: () => dispatch(deleteAccountAndLocalData()),
    onError: handleError,
  });

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    deletion.mutate();
  }

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={t('action')}
          isLoading={deletion.isPending}
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t('heading')}
        </Text>
        <Text tone="muted">{t('message', { email: formatEmail(email) })}</Text>
      </Stack>
      <Callout
        tone="warning"
        title={t('billingTitle')}
        message={t('billingMessage')}
        action={manageSubscription}
      />
      <ListGroup title={t('erasedTitle')}>
        <Stack style={{ paddingVertical: spacing.lg }}>
          {ERASED_CATEGORIES.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <Icon icon={icon} size={18} tone="danger" />
              <Text style={{ flex: 1 }}>{t(name)}</Text>
            </Row>
          ))}
        </Stack>
      </ListGroup>
      <ListGroup title={t('copyTitle')}>
        <ExportRow />
      </ListGroup>
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        icon={Trash}
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}
