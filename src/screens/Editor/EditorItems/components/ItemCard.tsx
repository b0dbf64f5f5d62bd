import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { SelectionMark } from '../../../../components/atoms/SelectionMark';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import type { ItemListEntry } from '../../../../services/api/editorApi';
import type { Exam } from '../../../../services/api/types';
import { StatusBadge } from '../../components/StatusBadge';

const STEM_LINE_COUNT = 2;

interface ItemCardProps {
  entry: ItemListEntry;
  exam: Exam | undefined;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function ItemCard({
  entry,
  exam,
  isSelected,
  onPress,
  onLongPress,
}: ItemCardProps): ReactElement {
  const { t } = useTranslation('editor');
  const stem = convertMarkdownToText(entry.stem);
  const domain = exam?.domains.find(({ id }) => id === entry.domainId);
  const details = [entry.externalId, domain?.shortName].filter(Boolean).join(' · ');
  const reportLabel =
    entry.openReportCount > 0 && t('list.reportCount', { count: entry.openReportCount });
  const keyLabel = entry.hasSuspectedKey && t('problem.suspectedKey');

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={[stem, t(`status.${entry.status}`), keyLabel, reportLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <Card variant={isSelected ? 'selected' : 'plain'}>
        <Row gap="md">
          {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
          <Stack gap="sm" isFlexible>
            <Stack gap="xs">
              <Text variant="caption" numberOfLines={1}>
                {details}
              </Text>
              <Text variant="bodyStrong" numberOfLines={STEM_LINE_COUNT}>
                {stem}
              </Text>
            </Stack>
            <Row gap="xs" shouldWrap>
              <StatusBadge status={entry.status} />
              <Badge label={t(`type.${entry.type}`)} />
              {keyLabel && <Badge label={keyLabel} tone="warning" icon={KeyRound} />}
              {reportLabel && <Badge label={reportLabel} tone="danger" icon={Flag} />}
            </Row>
          </Stack>
        </Row>
      </Card>
    </Pressable>
  );
}
