import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../../components/atoms/IconButton';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Callout } from '../../../../components/molecules/Callout';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import type { TutorExchange } from '../../../../services/api/tutorApi';
import { selectEnrolledExam } from '../../../../store/exams/selectors';
import type { ThreadContext } from '../../../../store/tutor/slice';
import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../../theme';
import { formatCorrectAnswer } from '../../../../utils/formatAnswer';
import { LearnerBubble } from './LearnerBubble';
import { ReplyReportSheet } from './ReplyReportSheet';
import { TutorBubble } from './TutorBubble';

interface StoredExchangeViewProps {
  context: ThreadContext;
  exchange: TutorExchange;
}

export const StoredExchangeView = memo(function StoredExchangeView({
  context: { examId, question },
  exchange: { message, reply },
}: StoredExchangeViewProps): ReactElement {
  const { t } = useTranslation('tutor');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isEnrolled = useAppSelector(state => selectEnrolledExam(state, examId) !== undefined);
  const [isReportOpen, setIsReportOpen] = useState(false);

  function openFlashcardEditor(): void {
    navigation.navigate('FlashcardEditor', {
      initialContent: {
        examId,
        domainId: question?.item.domainId ?? null,
        front: question?.item.stem ?? message.text,
        back: question ? `${formatCorrectAnswer(question.item)}\n\n${reply.text}` : reply.text,
      },
    });
  }

  return (
    <Stack>
      <LearnerBubble text={message.text} />
      <TutorBubble text={reply.text}>
        {reply.isTruncated && <Callout tone="tutor" message={t('chat.truncated')} />}
        <View style={styles.footer}>
          <Text
            variant="footnote"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.disclaimer}
          >
            {t('chat.disclaimer')}
          </Text>
          {isEnrolled && (
            <IconButton
              icon={Layers}
              label={t('chat.saveAsFlashcard')}
              tone="muted"
              onPress={openFlashcardEditor}
            />
          )}
          <IconButton
            icon={Flag}
            label={t('report.title')}
            tone="muted"
            onPress={() => setIsReportOpen(true)}
          />
        </View>
      </TutorBubble>
      <ReplyReportSheet
        replyId={reply.id}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </Stack>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  disclaimer: { flex: 1 },
}));
