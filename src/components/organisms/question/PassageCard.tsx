import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../theme';
import { Card } from '../../atoms/Card';
import { Icon } from '../../atoms/Icon';
import { IconButton } from '../../atoms/IconButton';
import { Row } from '../../atoms/Row';
import { Text } from '../../atoms/Text';
import { useCompactFontScale } from '../../atoms/useCompactFontScale';
import { useLayoutSize } from '../../atoms/useLayoutSize';
import { MarkdownText } from '../markdown/MarkdownText';

const COLLAPSED_HEIGHT_RATIO = 0.28;

interface PassageCardProps {
  title: string;
  text: string;
}

export function PassageCard({ title, text }: PassageCardProps): ReactElement {
  const { t } = useTranslation('question');
  const styles = useStyles();
  const collapsedHeight =
    useWindowDimensions().height * COLLAPSED_HEIGHT_RATIO * useCompactFontScale();
  const [textHeight, measureText] = useLayoutSize('height');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card padding="none" style={styles.card}>
      <Row style={styles.header}>
        <Icon icon={BookOpenText} size={18} tone="muted" />
        <Text
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title || t('passage.title')}
        </Text>
        {textHeight > collapsedHeight && (
          <IconButton
            icon={isExpanded ? Minimize2 : Maximize2}
            label={t(isExpanded ? 'passage.collapse' : 'passage.expand')}
            tone="link"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        bounces={false}
        scrollEnabled={!isExpanded && textHeight > collapsedHeight}
        style={!isExpanded && { maxHeight: collapsedHeight }}
      >
        <View onLayout={measureText} style={styles.text}>
          <MarkdownText text={text} variant="reading" />
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  card: { overflow: 'hidden' },
  header: {
    minHeight: sizes.touchTarget + 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
