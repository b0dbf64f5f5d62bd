import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '../../atoms/Pressable';
import { Text } from '../../atoms/Text';
import { useHasLargeText } from '../../atoms/useHasLargeText';
import { MarkdownText } from '../markdown/MarkdownText';
import type { ChoiceAppearance } from './Choice';
import { useChoiceStyles } from './Choice.styles';
import { ChoiceMarker } from './ChoiceMarker';

interface GradedChoiceProps extends ChoiceAppearance {
  explanation: string;
}

/** A choice after submission. A distractor that was not chosen hides its explanation behind "Why not?". */
export function GradedChoice({
  letter,
  text,
  state,
  isMultiSelect,
  explanation,
}: GradedChoiceProps): ReactElement {
  const { t } = useTranslation('question');
  const styles = useChoiceStyles();
  const hasLargeText = useHasLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasVerdict = state === 'correct' || state === 'wrong' || state === 'missed';
  const isExpandable = !hasVerdict && explanation !== '';
  const containerStyle = [styles.choice, styles[state], hasLargeText && styles.stacked];

  const content = (
    <>
      <ChoiceMarker state={state} letter={letter} isSquare={isMultiSelect} />
      <View style={styles.body}>
        <View style={styles.textRow}>
          <View style={styles.text}>
            <MarkdownText text={text} variant="choice" />
          </View>
          {isExpandable && !isExpanded && (
            <Text variant="captionStrong" tone="link">
              {t('choice.whyNot')}
            </Text>
          )}
        </View>
        {hasVerdict && (
          <MarkdownText text={`**${t(`choice.${state}`)}** ${explanation}`} variant="note" />
        )}
        {isExpandable && isExpanded && <MarkdownText text={explanation} variant="note" />}
      </View>
    </>
  );

  if (!isExpandable) {
    return (
      <View accessible style={containerStyle}>
        {content}
      </View>
    );
  }
  const label = t('choice.whyNotLabel', { text });
  return (
    <Pressable
      label={isExpanded ? `${label} ${explanation}` : label}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={containerStyle}
    >
      {content}
    </Pressable>
  );
}
