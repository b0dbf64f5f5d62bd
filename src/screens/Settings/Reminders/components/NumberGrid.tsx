import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '../../../../components/atoms/Pressable';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../../theme';

const MARK_SIZE_DP = 42;

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  formatValue?: (value: number) => string;
  onSelect: (value: number) => void;
}

/** A radio group of numbers in six columns. */
export function NumberGrid({
  label,
  values,
  selectedValue,
  formatValue = String,
  onSelect,
}: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="overline">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map(value => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={value}
              role="radio"
              label={formatValue(value)}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={styles.cell}
            >
              <View style={[styles.mark, isSelected && styles.selectedMark]}>
                <Text
                  variant="bodyStrong"
                  tone={isSelected ? 'onSelection' : 'heading'}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  isTabular
                >
                  {formatValue(value)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  cell: {
    width: '16.6%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: MARK_SIZE_DP,
    height: MARK_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selectedMark: { backgroundColor: colors.selection },
}));
