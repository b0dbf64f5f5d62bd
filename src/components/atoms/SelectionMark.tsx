import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'square' | 'circle';
}

/** The visible box of a checkbox or radio. The row around it is the control. */
export function SelectionMark({ isSelected, shape = 'square' }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={15} tone="onSelection" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  square: { borderRadius: radii.small },
  circle: { borderRadius: radii.pill },
  selected: { backgroundColor: colors.selection, borderColor: colors.selection },
}));
