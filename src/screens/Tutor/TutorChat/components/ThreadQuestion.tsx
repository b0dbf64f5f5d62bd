import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { Pressable } from '../../../../components/atoms/Pressable';
import { ListRowContent } from '../../../../components/molecules/ListRowContent';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import type { TutorQuestion } from '../../../../services/api/tutorApi';
import { createStyles } from '../../../../theme';
import { formatAnswer } from '../../../../utils/formatAnswer';

interface ThreadQuestionProps {
  question: TutorQuestion;
  onPress: () => void;
}

export const ThreadQuestion = memo(function ThreadQuestion({
  question,
  onPress,
}: ThreadQuestionProps): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'question' });
  const styles = useStyles();
  const { item, answer } = question;
  const stem = convertMarkdownToText(item.stem);

  function describeAnswer(): string {
    if (answer === null) {
      return t('unanswered');
    }
    const answerText = convertMarkdownToText(formatAnswer(item, answer));
    return t(item.type === 'numeric' ? 'entered' : 'chosen', { answer: answerText });
  }

  return (
    <Pressable label={t('open', { stem })} onPress={onPress} style={styles.target}>
      <Card padding="none" style={styles.card}>
        <ListRowContent
          icon={FileText}
          title={stem}
          subtitle={describeAnswer()}
          maxLineCount={1}
          accessory={<Icon icon={ChevronDown} size={18} tone="muted" />}
        />
      </Card>
    </Pressable>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  target: { marginTop: spacing.lg },
  card: { paddingHorizontal: spacing.md },
}));
