import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../theme';
import { Pressable } from '../../atoms/Pressable';
import { Text } from '../../atoms/Text';

/** The props that react-native-calendars passes to `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

export function CalendarDay({
  date,
  state,
  marking,
  onPress,
}: CalendarDayProps): ReactElement | null {
  const styles = useStyles();
  if (!date) {
    return null;
  }
  const isSelected = marking?.selected === true;
  const isDisabled = state === 'disabled';
  return (
    <Pressable
      label={format(parseISO(date.dateString), 'MMMM d, yyyy')}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          state === 'today' && styles.today,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text
          variant="bodyStrong"
          tone={isSelected ? 'onSelection' : 'heading'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ brand, colors, sizes }) => ({
  target: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    overflow: 'hidden',
  },
  today: { borderWidth: 2, borderColor: brand.lime },
  selected: { backgroundColor: colors.selection },
  disabled: { opacity: 0.3 },
}));
