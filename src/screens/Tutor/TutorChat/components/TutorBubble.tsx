import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Row } from '../../../../components/atoms/Row';
import { MarkdownText } from '../../../../components/organisms/markdown/MarkdownText';
import { createStyles } from '../../../../theme';
import { TypingIndicator } from './TypingIndicator';

/** In dp at font scale 1. A narrower window needs the avatar's width for the text. */
const MIN_AVATAR_WINDOW_WIDTH_DP = 340;

interface TutorBubbleProps {
  /** Markdown. While it is empty, the bubble shows that the tutor is thinking. */
  text: string;
  children?: ReactNode;
}

export function TutorBubble({ text, children }: TutorBubbleProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = width / fontScale >= MIN_AVATAR_WINDOW_WIDTH_DP;
  const hasText = text !== '';
  return (
    <Row align="flex-start">
      {hasAvatar && <IconTile icon={Sparkles} tone="tutor" size="small" />}
      <Card style={[styles.bubble, hasText && styles.fullWidth]}>
        {hasText ? (
          <MarkdownText text={text} variant="reading" markerTone="tutor" />
        ) : (
          <TypingIndicator />
        )}
        {children}
      </Card>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bubble: { borderTopLeftRadius: spacing.xs },
  fullWidth: { flex: 1 },
}));
