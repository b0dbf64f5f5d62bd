import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Answer } from '../../../../engine/src/index.ts';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { ChipRow } from '../../../components/molecules/ChipRow';
import { MarkdownText } from '../../../components/organisms/markdown/MarkdownText';
import { useProGate } from '../../../hooks/useProGate';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Item } from '../../../services/api/types';
import { createStyles, type Tone, useTheme } from '../../../theme';
import { formatAnswer, formatCorrectAnswer } from '../../../utils/formatAnswer';

interface AnswerCardProps {
  title: string;
  subtitle: string;
  item: Item;
  /** Null for an unanswered test item. */
  answer: Answer | null;
  isCorrect: boolean;
  isFlagged?: boolean;
}

function AnswerLine({ tone, text }: { tone: Tone; text: string }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.answerLine, { backgroundColor: tones[tone].background }]}>
      <MarkdownText variant="note" tone={tone} text={text} />
    </View>
  );
}

export function AnswerCard({
  title,
  subtitle,
  item,
  answer,
  isCorrect,
  isFlagged = false,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'answer' });
  const navigation = useRootNavigation();
  const runIfPro = useProGate();
  const styles = useStyles();
  const answerText =
    answer === null ? t('unanswered') : t('given', { answer: formatAnswer(item, answer) });

  function askTutor(): void {
    runIfPro('tutor', () => navigation.navigate('TutorChat', { question: { item, answer } }));
  }

  return (
    <Card role="listitem" style={styles.card}>
      <Row shouldWrap>
        <View accessible style={styles.titles}>
          <Text role="heading" variant="overline" tone="heading">
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        {isFlagged && <Badge tone="warning" icon={Flag} label={t('flagged')} />}
        {isCorrect ? (
          <Badge tone="success" icon={Check} label={t('correct')} />
        ) : (
          <Badge tone="danger" icon={X} label={t('wrong')} />
        )}
      </Row>
      <MarkdownText variant="body" text={item.stem} />
      <Stack gap="xs">
        <AnswerLine tone={isCorrect ? 'success' : 'danger'} text={answerText} />
        {!isCorrect && (
          <AnswerLine tone="success" text={t('key', { answer: formatCorrectAnswer(item) })} />
        )}
      </Stack>
      <Stack gap="xs">
        <MarkdownText variant="note" tone="muted" text={item.rationale} />
        <ChipRow>
          <Chip label={t('askTutor')} icon={Sparkles} onPress={askTutor} />
          <Chip
            label={t('open')}
            icon={BookOpen}
            onPress={() => navigation.navigate('QuestionDetail', { item, answer })}
          />
        </ChipRow>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { paddingBottom: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  answerLine: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
}));
