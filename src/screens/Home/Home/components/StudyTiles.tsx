import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useProGate } from '../../../../hooks/useProGate';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatMinutes } from '../../../../i18n/formatters';
import { selectIsPro } from '../../../../store/account/selectors';
import { selectActiveExam } from '../../../../store/exams/selectors';
import { selectReviewQueue } from '../../../../store/progress/selectors';
import type { Tone } from '../../../../theme';
import { useHomeLayout } from '../hooks/useHomeLayout';

/** At a font scale of 1. Larger text stacks the tiles. */
const MIN_TILE_WIDTH_DP = 136;

interface StudyTileProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  caption: string;
  captionIcon?: LucideIcon;
  onPress: () => void;
}

function StudyTile({
  icon,
  tone,
  title,
  caption,
  captionIcon,
  onPress,
}: StudyTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useHomeLayout();
  return (
    <Pressable
      label={title}
      accessibilityHint={caption}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: MIN_TILE_WIDTH_DP * fontScale }}
    >
      <Card padding="compact" style={{ flexGrow: 1 }}>
        <Row gap={isNarrow ? 'sm' : 'md'}>
          {isNarrow ? <Icon icon={icon} tone={tone} /> : <IconTile icon={icon} tone={tone} />}
          <Stack gap="none" isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Row gap="xs">
              {captionIcon && <Icon icon={captionIcon} size={13} tone="muted" />}
              <Text variant="caption">{caption}</Text>
            </Row>
          </Stack>
        </Row>
      </Card>
    </Pressable>
  );
}

export function StudyTiles(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useRootNavigation();
  const runIfPro = useProGate();
  const isPro = useAppSelector(selectIsPro);
  const exam = useAppSelector(selectActiveExam);
  const dueCount = useAppSelector(state => selectReviewQueue(state).length);

  return (
    <Row gap="md" align="stretch" shouldWrap>
      <StudyTile
        icon={RotateCcw}
        tone="info"
        title={t('tiles.review')}
        caption={t('tiles.due', { count: dueCount })}
        onPress={() => navigation.navigate('ReviewQueue')}
      />
      <StudyTile
        icon={Timer}
        tone="warning"
        title={t('tiles.mock')}
        caption={isPro ? formatMinutes(exam.mockMinutes) : t('common:pro')}
        captionIcon={isPro ? undefined : Lock}
        onPress={() => runIfPro('mock', () => navigation.navigate('MockList'))}
      />
    </Row>
  );
}
