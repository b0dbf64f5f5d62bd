import { parseISO } from 'date-fns/parseISO';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { IconButton } from '../../../../components/atoms/IconButton';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatters';
import type { TutorThread } from '../../../../services/api/tutorApi';
import { selectLocalDate } from '../../../../store/clock/selectors';
import { selectUnsentMessage } from '../../../../store/tutor/selectors';
import { createStyles } from '../../../../theme';
import { getLocalDate } from '../../../../utils/localDate';
import { useTutorExchanges } from '../../hooks/useTutorExchanges';

interface ThreadCardProps {
  thread: TutorThread;
  onOpen: () => void;
  onDelete: () => void;
}

export function ThreadCard({ thread, onOpen, onDelete }: ThreadCardProps): ReactElement {
  const { t } = useTranslation('tutor');
  const styles = useStyles();
  const today = useAppSelector(selectLocalDate);
  const examName = useAppSelector(state => state.exams.examsById[thread.examId]?.shortName);
  const hasUnsentMessage = useAppSelector(state => Boolean(selectUnsentMessage(state, thread.id)));
  // The server may have finished the reply after the learner left the chat.
  useTutorExchanges(thread.id, hasUnsentMessage);

  const title = thread.itemId ? convertMarkdownToText(thread.title) : thread.title;
  const isToday = getLocalDate(parseISO(thread.updatedAt)) === today;
  const time = isToday ? formatDate(thread.updatedAt, 'p') : formatDate(thread.updatedAt);
  const status = hasUnsentMessage ? t('threads.noReply') : time;

  return (
    <Card padding="none">
      <Pressable label={`${title}, ${status}`} onPress={onOpen} style={styles.body}>
        <IconTile icon={thread.itemId ? FileText : MessageCircle} tone="tutor" />
        <Stack gap="xs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {thread.preview !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {convertMarkdownToText(thread.preview)}
            </Text>
          )}
          <Row shouldWrap style={styles.details}>
            <Badge label={examName ?? thread.examId.toUpperCase()} />
            {thread.language === 'taglish' && <Badge label={t('language.taglish')} tone="tutor" />}
            {hasUnsentMessage ? (
              <Badge label={status} tone="warning" />
            ) : (
              <Text variant="footnote">{status}</Text>
            )}
          </Row>
        </Stack>
      </Pressable>
      <View style={styles.deleteButton}>
        <IconButton
          icon={Trash}
          label={t('threads.deleteLabel', { title })}
          tone="muted"
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  details: { marginTop: spacing.xs, marginRight: spacing.xxl },
  deleteButton: { position: 'absolute', right: 0, bottom: 0 },
}));
