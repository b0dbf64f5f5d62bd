import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../theme';
import { Pressable } from '../../atoms/Pressable';
import { Text } from '../../atoms/Text';

interface CalendarDayProps {
  date: Date;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  isSelected,
  isDisabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      label={format(date, 'MMMM d, yyyy')}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          isToday(date) && styles.today,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text
          variant="bodyStrong"
          tone={isSelected ? 'onSelection' : 'heading'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {date.getDate()}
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
