import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createStyles,
  MAX_COMPACT_FONT_SCALE,
  type TextVariant,
  type Tone,
  useTheme,
} from '../../theme';
import { Icon } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';

export interface KeypadKey {
  value: string;
  /** The accessible name. */
  label: string;
  /** Replaces `value` on the key. */
  text?: string;
  icon?: LucideIcon;
  tone?: Tone;
  columnSpan?: number;
}

interface KeypadProps {
  keys: KeypadKey[];
  columnCount: number;
  textVariant?: TextVariant;
  onPressKey: (value: string) => void;
}

export function Keypad({
  keys,
  columnCount,
  textVariant = 'title',
  onPressKey,
}: KeypadProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  // Rounded down, so that rounding never wraps the last key of a row.
  const columnPercent = Math.floor(9_999 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {keys.map(({ value, label, text = value, icon, tone = 'neutral', columnSpan = 1 }) => (
        <Pressable
          key={value}
          label={label}
          onPress={() => onPressKey(value)}
          style={[styles.target, { width: `${columnPercent * columnSpan}%` }]}
        >
          <View style={[styles.key, { backgroundColor: tones[tone].background }]}>
            {icon ? (
              <Icon icon={icon} size={22} tone={tone} />
            ) : (
              <Text
                variant={textVariant}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {text}
              </Text>
            )}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const KEY_INSET_DP = 3;

const useStyles = createStyles(({ radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_INSET_DP },
  target: { padding: KEY_INSET_DP },
  key: { height: 46, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
}));
