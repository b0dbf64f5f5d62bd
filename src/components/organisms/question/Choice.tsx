import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  /** Shows that a press crosses out or restores the choice. */
  isCrossOutMode: boolean;
  onPress: () => void;
}

export function Choice({
  letter,
  text,
  state,
  isMultiSelect,
  isCrossOutMode,
  onPress,
}: ChoiceProps): ReactElement {
  const { t } = useTranslation('question');
  const styles = useChoiceStyles();
  const hasLargeText = useHasLargeText();
  const isCrossedOut = state === 'crossedOut';
  return (
    <Pressable
      role={isMultiSelect ? 'checkbox' : 'radio'}
      label={t(isCrossedOut ? 'choice.crossedOutLabel' : 'choice.label', { letter, text })}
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
