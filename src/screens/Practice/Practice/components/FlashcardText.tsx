import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../../components/atoms/Text';
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { MarkdownText } from '../../../../components/organisms/markdown/MarkdownText';
import type { FlashcardStep } from '../../../../store/practice/types';
import { createStyles, type TextVariant } from '../../../../theme';

// Text lengths, in characters.
const MAX_DISPLAY_LENGTH = 24;
const MAX_TITLE_LENGTH = 120;
const MAX_CENTERED_LENGTH = 220;

const PARAGRAPH_SEPARATOR = '\n\n';

function isHeadline(text: string): boolean {
  return text.length <= MAX_TITLE_LENGTH && !text.includes('\n');
}

function getAlignment(text: string): 'center' | 'left' {
  return text.length <= MAX_CENTERED_LENGTH && !text.includes('\n') ? 'center' : 'left';
}

function getAnswerVariant(answer: string): TextVariant {
  if (!isHeadline(answer)) {
    return 'reading';
  }
  return answer.length <= MAX_DISPLAY_LENGTH ? 'display' : 'title';
}

/** On the learner's own card, a short first paragraph is the answer and the rest is its note. */
function splitBack({ back, note }: FlashcardStep): { answer: string; note: string } {
  const [firstParagraph = '', ...otherParagraphs] = back.split(PARAGRAPH_SEPARATOR);
  if (note !== null || !isHeadline(firstParagraph)) {
    return { answer: back, note: note ?? '' };
  }
  return { answer: firstParagraph, note: otherParagraphs.join(PARAGRAPH_SEPARATOR) };
}

export function FlashcardFrontText({ step: { front } }: { step: FlashcardStep }): ReactElement {
  return (
    <MarkdownText
      text={front}
      variant={isHeadline(front) ? 'title' : 'stem'}
      align={getAlignment(front)}
    />
  );
}

export function FlashcardBackText({ step }: { step: FlashcardStep }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { answer, note } = splitBack(step);
  // A long prompt is truncated, because it would push the answer out of view.
  return (
    <>
      {isHeadline(step.front) && !hasLargeText ? (
        <MarkdownText text={step.front} variant="stem" tone="muted" align="center" />
      ) : (
        <Text tone="muted" align="center" numberOfLines={hasLargeText ? 2 : 4}>
          {convertMarkdownToText(step.front)}
        </Text>
      )}
      <View style={styles.divider} />
      <MarkdownText text={answer} variant={getAnswerVariant(answer)} align={getAlignment(answer)} />
      {note !== '' && <MarkdownText text={note} variant="body" align={getAlignment(note)} />}
    </>
  );
}

const useStyles = createStyles(({ brand, radii }) => ({
  divider: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: brand.lime,
  },
}));
