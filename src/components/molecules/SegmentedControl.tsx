import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';
import type { SingleSelectProps } from './Option';

interface SegmentedControlProps<Value extends string> extends SingleSelectProps<Value> {
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = role === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const stateProps = isTabList
          ? { 'aria-selected': isSelected }
          : { 'aria-checked': isSelected };
        return (
          <Pressable
            key={option.value}
            role={role}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
            {...stateProps}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                tone={isSelected ? 'onSelection' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.selection },
}));
