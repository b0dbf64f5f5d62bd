import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CUSTOM_SET_COUNT } from '../../../engine/src/index.ts';
import { Icon } from '../../components/atoms/Icon';
import { IconTile } from '../../components/atoms/IconTile';
import { Row } from '../../components/atoms/Row';
import { Stack } from '../../components/atoms/Stack';
import { Text } from '../../components/atoms/Text';

const BENEFITS = [
  { name: 'practice', icon: InfinityIcon, tone: 'success' },
  { name: 'mocks', icon: Timer, tone: 'warning' },
  { name: 'tutor', icon: Sparkles, tone: 'tutor' },
  { name: 'reportCard', icon: ChartLine, tone: 'info' },
] as const;

export function BenefitList({ isUnlocked = false }: { isUnlocked?: boolean }): ReactElement {
  const { t } = useTranslation('paywall', { keyPrefix: 'benefits' });
  return (
    <Stack>
      {BENEFITS.map(({ name, icon, tone }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} tone={tone} />
          <Stack gap="none" isFlexible>
            <Text variant="bodyStrong">{t(`${name}.title`)}</Text>
            <Text variant="caption">
              {t(`${name}.detail`, { proSetCount: MAX_CUSTOM_SET_COUNT })}
            </Text>
          </Stack>
          {isUnlocked && <Icon icon={Check} size={20} tone="success" />}
        </Row>
      ))}
    </Stack>
  );
}
