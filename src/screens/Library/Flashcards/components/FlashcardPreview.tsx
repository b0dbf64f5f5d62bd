import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { formatInterval } from '../../../../i18n/formatters';
import type { Tone } from '../../../../theme';
import { DomainBadge } from '../../../common/DomainBadge';
import type { FlashcardEntry } from '../hooks/useFlashcardEntries';

/** Keeps paragraphs and list entries apart on one line. */
function joinLines(markdown: string): string {
  return markdown
    .split('\n')
    .map(line => convertMarkdownToText(`${line}\n`))
    .filter(Boolean)
    .join(' · ');
}

export function FlashcardPreview({ entry }: { entry: FlashcardEntry }): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'flashcards' });
  const navigation = useRootNavigation();

  function getDueBadge(): { label: string; tone: Tone } {
    if (entry.daysUntilDue === null) {
      return { label: t('new'), tone: 'info' };
    }
    if (entry.isDue) {
      return { label: t('dueNow'), tone: 'warning' };
    }
    return { label: t('dueIn', { interval: formatInterval(entry.daysUntilDue) }), tone: 'success' };
  }

  const front = convertMarkdownToText(entry.front);
  const dueBadge = getDueBadge();
  return (
    <Pressable
      label={`${front}, ${dueBadge.label}`}
      onPress={() => navigation.navigate('FlashcardEditor', { flashcardId: entry.id })}
    >
      <Card>
        <Stack gap="xs">
          <Text variant="bodyStrong" numberOfLines={3}>
            {front}
          </Text>
          <Text variant="note" numberOfLines={2}>
            {joinLines(entry.back)}
          </Text>
        </Stack>
        <Row shouldWrap>
          <Badge {...dueBadge} />
          {entry.domainId !== null && <DomainBadge domainId={entry.domainId} />}
        </Row>
      </Card>
    </Pressable>
  );
}
