import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/atoms/Badge';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { convertMarkdownToText } from '../../../components/organisms/markdown/convertMarkdownToText';
import { MarkdownText } from '../../../components/organisms/markdown/MarkdownText';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { formatDate } from '../../../i18n/formatters';
import type { InboxReport } from '../../../services/api/editorApi';
import { createStyles } from '../../../theme';
import { useToggleResolution } from '../hooks/useInbox';

const SERIOUS_REASONS: InboxReport['reason'][] = ['wrongKey', 'incorrect', 'harmful', 'offensive'];
const STEM_LINE_COUNT = 3;

interface InboxCardProps {
  report: InboxReport;
  canOpenItem: boolean;
}

export function InboxCard({ report, canOpenItem }: InboxCardProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'inbox' });
  const styles = useStyles();
  const navigation = useRootNavigation();
  const resolution = useToggleResolution();
  const { examId, itemId, reason, comment, text, createdAt } = report;
  const isOpen = report.resolvedAt === null;

  return (
    <Card>
      <Row justify="space-between" shouldWrap>
        <Badge
          label={t(`reason.${reason}`)}
          tone={SERIOUS_REASONS.includes(reason) ? 'danger' : 'warning'}
        />
        <Text variant="caption">{`${examId.toUpperCase()} · ${formatDate(createdAt)}`}</Text>
      </Row>
      {comment !== '' && <Text variant="bodyStrong">{comment}</Text>}
      <Stack gap="xs" style={styles.quotation}>
        <Text variant="overline">
          {t(report.isItemEdited ? 'source.editedItem' : `source.${report.kind}`)}
        </Text>
        {itemId ? (
          <Text variant="note" tone="text" numberOfLines={STEM_LINE_COUNT}>
            {convertMarkdownToText(text)}
          </Text>
        ) : (
          <MarkdownText text={text} variant="note" tone="text" markerTone="tutor" />
        )}
      </Stack>
      <Row>
        {itemId && canOpenItem && (
          <Button
            label={t('openItem')}
            variant="outline"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('EditorItem', { itemId })}
          />
        )}
        <Button
          label={t(isOpen ? 'resolve' : 'reopen')}
          icon={isOpen ? Check : Undo2}
          variant={isOpen ? 'paleLime' : 'outline'}
          isCompact
          isFlexible
          isLoading={resolution.isPending && resolution.variables.id === report.id}
          onPress={() => resolution.mutate(report)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  quotation: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.fill },
}));
