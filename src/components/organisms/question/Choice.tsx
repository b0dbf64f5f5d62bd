import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../atoms/Icon';
import { Pressable } from '../../atoms/Pressable';
import { useHasLargeText } from '../../atoms/useHasLargeText';
import { MarkdownText } from '../markdown/MarkdownText';
import { useChoiceStyles } from './Choice.styles';
import { ChoiceMarker } from './ChoiceMarker';
import type { ChoiceState } from './choiceState';

export interface ChoiceAppearance {
  letter: string;
  text: string;
  state: ChoiceState;
  isMultiSelect: boolean;
}

interface ChoiceProps extends ChoiceAppearance {
  /** The accessible name. */
  label: string;
  /** Shows that a press crosses out or restores the choice. */
  isCrossOutMode: boolean;
  onPress: () => void;
}

export function Choice({
  letter,
  text,
  state,
  isMultiSelect,
  label,
  isCrossOutMode,
  onPress,
}: ChoiceProps): ReactElement {
  const styles = useChoiceStyles();
  const hasLargeText = useHasLargeText();
  const isCrossedOut = state === 'crossedOut';
  return (
    <Pressable
      role={isMultiSelect ? 'checkbox' : 'radio'}
      label={label}
      aria-checked={state === 'selected'}
      onPress={() => onPress()}
      style={[styles.choice, styles[state], hasLargeText && styles.stacked]}
    >
      <ChoiceMarker state={state} letter={letter} isSquare={isMultiSelect} />
      <View style={styles.body}>
        <MarkdownText
          text={text}
          variant="choice"
          tone={isCrossedOut ? 'muted' : 'text'}
          style={isCrossedOut && styles.crossedOutText}
        />
      </View>
      {isCrossOutMode && !hasLargeText && (
        <View style={{ alignSelf: 'center' }}>
          <Icon icon={isCrossedOut ? Undo2 : Strikethrough} size={18} tone="muted" />
        </View>
      )}
    </Pressable>
  );
}
