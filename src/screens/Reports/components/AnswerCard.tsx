import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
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
import { useHasLargeText } from '../../../components/atoms/useHasLargeText';
import { ChipRow } from '../../../components/molecules/ChipRow';
import { SplitRow } from '../../../components/molecules/SplitRow';
import { MarkdownText } from '../../../components/organisms/markdown/MarkdownText';
import { useAskTutor } from '../../../hooks/useAskTutor';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import type { Item } from '../../../services/api/types';
import { selectHiddenKeyReason } from '../../../store/practice/selectors';
import { createStyles, type Tone, useTheme } from '../../../theme';
import { formatAnswer, formatCorrectAnswer } from '../../../utils/formatAnswer';
import { HiddenKeyNotice } from '../../common/HiddenKeyNotice';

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
  const hasLargeText = useHasLargeText();
  return (
    <View
      style={[
        styles.answerLine,
        hasLargeText && styles.wideAnswerLine,
        { backgroundColor: tones[tone].background },
      ]}
    >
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
  const askTutorAction = useAskTutor({ item, answer });
  const isInOpenTest = useAppSelector(state => selectHiddenKeyReason(state, item) === 'inOpenTest');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const answerText =
    answer === null ? t('unanswered') : t('given', { answer: formatAnswer(item, answer) });

  const titles = (
    <View accessible>
      <Text role="heading" variant="overline" tone="heading">
        {title}
      </Text>
      <Text variant="caption">{subtitle}</Text>
    </View>
  );

  if (isInOpenTest) {
    return (
      <Card role="listitem">
        {titles}
        <MarkdownText variant="body" text={item.stem} />
        <HiddenKeyNotice reason="inOpenTest" />
      </Card>
    );
  }

  const badges = (
    <Row gap="xs" shouldWrap style={hasLargeText ? styles.badgesBelow : styles.badgesBeside}>
      {isFlagged && <Badge tone="warning" icon={Flag} label={t('flagged')} />}
      {isCorrect ? (
        <Badge tone="success" icon={Check} label={t('correct')} />
      ) : (
        <Badge tone="danger" icon={X} label={t('wrong')} />
      )}
    </Row>
  );

  return (
    <Card role="listitem" style={styles.card}>
      <SplitRow trailing={badges}>{titles}</SplitRow>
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
          <Chip {...askTutorAction} />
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
  badgesBeside: { maxWidth: '55%', justifyContent: 'flex-end' },
  badgesBelow: { maxWidth: '100%' },
  answerLine: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
  wideAnswerLine: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm },
}));
