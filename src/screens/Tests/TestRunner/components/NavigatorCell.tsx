import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../../components/atoms/Icon';
import { Text } from '../../../../components/atoms/Text';
import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../../theme';
import type { ItemStatus } from '../runnerState';

/** The touch target plus the padding and border around it. */
export const CELL_HEIGHT_DP = 56;

interface NavigatorCellProps extends ItemStatus {
  isCurrent: boolean;
  width: number;
  onPress: (itemIndex: number) => void;
}

/** Uses the plain `Pressable`: a grid has up to 240 cells, too many to animate each one. */
export function NavigatorCell({
  itemIndex,
  isAnswered,
  isFlagged,
  isCurrent,
  width,
  onPress,
}: NavigatorCellProps): ReactElement {
  const { t } = useTranslation('tests', { keyPrefix: 'navigator' });
  const styles = useStyles();
  const position = itemIndex + 1;
  const label = t(isAnswered ? 'answered' : 'unanswered', { position });
  return (
    <Pressable
      role="button"
      aria-label={isFlagged ? t('flagged', { label }) : label}
      aria-selected={isCurrent}
      onPress={() => onPress(itemIndex)}
      style={({ pressed }) => [
        styles.target,
        { width },
        isCurrent && styles.current,
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.cell, isAnswered && styles.answered]}>
        <Text
          variant="bodyStrong"
          tone={isAnswered ? 'onSelection' : 'muted'}
          isTabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {position}
        </Text>
      </View>
      {isFlagged && (
        <View style={styles.flag}>
          <Icon icon={Flag} size={12} tone="warning" isFilled />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ brand, colors, radii, tones }) => ({
  target: {
    height: CELL_HEIGHT_DP,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  current: { borderColor: brand.lime },
  pressed: { opacity: 0.7 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  answered: { backgroundColor: colors.selection, borderColor: colors.selection },
  flag: {
    position: 'absolute',
    top: -3,
    right: -3,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.background,
  },
}));
