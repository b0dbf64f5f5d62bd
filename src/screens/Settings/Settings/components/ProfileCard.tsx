import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/atoms/Avatar';
import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectUser } from '../../../../store/account/selectors';

export function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const { displayName, email } = useAppSelector(selectUser);
  const name = displayName || t('addName');

  return (
    <Pressable label={t('edit', { name, email })} onPress={onPress}>
      <Card variant="navy">
        <Row gap="md">
          <Avatar name={displayName || email} />
          <Stack gap="none" isFlexible>
            <Text variant="heading" tone="onNavy" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="note" tone="onNavyMuted" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </Text>
          </Stack>
          <Icon icon={Pencil} size={18} tone="onNavyMuted" />
        </Row>
      </Card>
    </Pressable>
  );
}
