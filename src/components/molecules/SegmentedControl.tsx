import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';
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
  const { t } = useTranslation('common');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isTabList = role === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onSelection' : 'muted';
        const stateProps = isTabList
          ? { 'aria-selected': isSelected }
          : { 'aria-checked': isSelected };
        return (
          <Pressable
            key={option.value}
            role={role}
            label={option.label}
            accessibilityHint={option.isLocked ? t('needsPro') : undefined}
            onPress={() => onChange(option.value)}
            style={styles.target}
            {...stateProps}
          >
            <View
              style={[
                styles.segment,
                hasLargeText && styles.narrowSegment,
                isSelected && styles.selected,
              ]}
            >
              {option.isLocked && <Icon icon={Lock} size={12} tone={tone} />}
              <Text
                variant="captionStrong"
                tone={tone}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  narrowSegment: { flexDirection: 'column', gap: 0, paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.selection },
}));
