import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../theme';
import { Icon } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import type { ChoiceState } from './choiceState';

interface ChoiceMarkerProps {
  state: ChoiceState;
  letter?: string;
  isSquare?: boolean;
}

function renderSymbol(state: ChoiceState, letter: string): ReactElement {
  switch (state) {
    case 'correct':
      return <Icon icon={Check} size={16} strokeWidth={3} tone="onSelection" />;
    case 'wrong':
      return <Icon icon={X} size={16} strokeWidth={3} tone="onSelection" />;
    case 'missed':
      return <Icon icon={Check} size={16} strokeWidth={3} tone="success" />;
    default:
      return (
        <Text
          variant="captionStrong"
          tone={state === 'selected' ? 'onSelection' : 'muted'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {letter}
        </Text>
      );
  }
}

export function ChoiceMarker({
  state,
  letter = '',
  isSquare = false,
}: ChoiceMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, isSquare && styles.square, styles[state]]}>
      {renderSymbol(state, letter)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, tones }) => ({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  square: { borderRadius: radii.small },
  idle: { borderColor: colors.controlBorder },
  crossedOut: { borderColor: colors.borderStrong },
  selected: { borderColor: colors.selection, backgroundColor: colors.selection },
  correct: { borderColor: tones.success.foreground, backgroundColor: tones.success.foreground },
  wrong: { borderColor: tones.danger.foreground, backgroundColor: tones.danger.foreground },
  missed: { borderColor: tones.success.solid },
}));
