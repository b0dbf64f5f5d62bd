import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useTheme } from '../../../../theme';

export function FirstRunHeading(): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'picker' });
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const { spacing } = useTheme();
  return (
    <Stack gap="sm">
      <Row align="flex-start" gap="lg">
        <Text role="heading" variant={hasLargeText ? 'title' : 'display'} style={{ flex: 1 }}>
          {t('firstRunTitle')}
        </Text>
        <View style={{ margin: -spacing.sm }}>
          <IconButton
            icon={Settings}
            label={t('settings')}
            tone="muted"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </Row>
      <Text tone="muted">{t('firstRunSubtitle')}</Text>
    </Stack>
  );
}
