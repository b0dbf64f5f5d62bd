import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, type TextTone, type Tone, useTheme } from '../../theme';
import { Icon } from './Icon';
import { LimeBackdrop } from './LimeBackdrop';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Names the action, so a toggle changes it: "Bookmark", "Remove bookmark". */
  label: string;
  onPress: () => void;
  /** Draws a circle behind the icon; `lime` is the primary gradient. */
  background?: Tone;
  tone?: TextTone;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  background,
  tone = background,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Pressable label={label} onPress={() => onPress()} isDisabled={isDisabled}>
      <View
        style={[
          styles.circle,
          background && { backgroundColor: tones[background].background },
          isDisabled && styles.disabled,
        ]}
      >
        {background === 'lime' && <LimeBackdrop />}
        <Icon icon={icon} size={22} tone={tone} isFilled={isFilled} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.4 },
}));
