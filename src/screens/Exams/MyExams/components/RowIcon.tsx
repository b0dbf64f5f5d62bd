import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../../components/atoms/Icon';
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import type { TextTone } from '../../../../theme';

/** The width of the exam's icon tile, so that a card's titles line up. */
const ICON_COLUMN_WIDTH_DP = 40;

export function RowIcon({
  icon,
  tone = 'muted',
}: {
  icon: LucideIcon;
  tone?: TextTone;
}): ReactElement | null {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return null;
  }

  return (
    <View style={{ width: ICON_COLUMN_WIDTH_DP, alignItems: 'center' }}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
}
