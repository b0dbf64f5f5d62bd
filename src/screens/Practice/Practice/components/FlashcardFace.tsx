import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { Badge } from '../../../../components/atoms/Badge';
import { FontScaleLimitContext } from '../../../../components/atoms/FontScaleLimitContext';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import type { FlashcardStep } from '../../../../store/practice/types';
import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../../theme';
import { DomainBadge } from '../../../common/DomainBadge';
import { FlashcardBackText, FlashcardFrontText } from './FlashcardText';

interface FlashcardFaceProps {
  step: FlashcardStep;
  side: 'front' | 'back';
  onFlip: () => void;
}

export function FlashcardFace({ step, side, onFlip }: FlashcardFaceProps): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'flashcard' });
  const navigation = useRootNavigation();
  const styles = useStyles();
  const isFront = side === 'front';
  const text = convertMarkdownToText(isFront ? step.front : `${step.back}\n\n${step.note ?? ''}`);

  return (
    <>
      <Row style={styles.header}>
        <Row shouldWrap isFlexible style={styles.tags}>
          <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>
            {step.domainId ? <DomainBadge domainId={step.domainId} /> : <Badge label={t('tag')} />}
            {step.isRepeat && <Badge tone="warning" icon={RotateCcw} label={t('repeatTag')} />}
          </FontScaleLimitContext>
        </Row>
        {step.cardSource === 'flashcard' && (
          <IconButton
            icon={Pencil}
            tone="muted"
            label={t('edit')}
            onPress={() => navigation.navigate('FlashcardEditor', { flashcardId: step.cardId })}
          />
        )}
      </Row>
      <ScrollView
        persistentScrollbar
        contentContainerStyle={styles.growing}
        style={styles.scrollView}
      >
        {/* The flip is the press feedback; the shared Pressable would dim the text on each scroll. */}
        <Pressable
          role="button"
          aria-label={t(`${side}.label`, { text })}
          onPress={onFlip}
          style={[styles.growing, styles.body]}
        >
          <Stack gap="lg" justify="center" style={styles.growing}>
            {isFront ? <FlashcardFrontText step={step} /> : <FlashcardBackText step={step} />}
          </Stack>
          <Text variant="caption" align="center">
            {t(`${side}.hint`)}
          </Text>
        </Pressable>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.touchTarget,
    margin: spacing.sm,
    marginBottom: 0,
    marginLeft: spacing.lg,
  },
  tags: { paddingVertical: spacing.sm },
  scrollView: { marginBottom: spacing.md },
  growing: { flexGrow: 1 },
  body: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
