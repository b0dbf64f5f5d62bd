import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Band } from '../../../engine/src/index.ts';
import { createStyles, getBandTone, type Tone } from '../../theme';
import { convertToPercent } from '../../utils/convertToPercent';
import { Icon } from '../atoms/Icon';
import { ProgressBar } from '../atoms/ProgressBar';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';
import { BandBadge } from './BandBadge';
import { DeltaBadge } from './DeltaBadge';

/** `score`, `previousScore` and `minimum` are fractions from 0 to 1. */
interface DomainScoreRowProps {
  name: string;
  /** Null shows no figure and an empty bar. */
  score: number | null;
  /** Colors the bar and shows a badge; null reads "Not enough data". */
  band?: Band | null;
  /** A change in percentage points, shown instead of the band's badge. */
  deltaPoints?: number;
  /** Shown as "54% → 43%" with a paler bar. */
  previousScore?: number;
  minimum?: number | null;
  caption?: string;
  tone?: Tone;
}

export function DomainScoreRow({
  name,
  score,
  band,
  deltaPoints,
  previousScore,
  minimum,
  caption,
  tone = getBandTone(band ?? null),
}: DomainScoreRowProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <Row shouldWrap style={[styles.labels, hasLargeText && styles.wideLabels]}>
        <Text
          variant="bodyStrong"
          tone="text"
          style={[styles.name, hasLargeText && styles.fullWidth]}
        >
          {name}
        </Text>
        <Row shouldWrap style={styles.figures}>
          {deltaPoints !== undefined && <DeltaBadge points={deltaPoints} />}
          {deltaPoints === undefined && band !== undefined && <BandBadge band={band} />}
          {previousScore !== undefined && (
            <Row gap="xs">
              <Text tone="muted" isTabular>
                {t('percent', { value: convertToPercent(previousScore) })}
              </Text>
              <Icon icon={ArrowRight} size={14} tone="muted" />
            </Row>
          )}
          {score !== null && (
            <Text variant="bodyStrong" isTabular>
              {t('percent', { value: convertToPercent(score) })}
            </Text>
          )}
        </Row>
      </Row>
      <ProgressBar
        label={name}
        value={score ?? 0}
        secondaryValue={previousScore}
        marker={minimum}
        tone={tone}
      />
      {caption ? (
        <Text variant="caption" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: 6 },
  labels: { rowGap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '38%' },
  // A long word can use part of the card's padding.
  wideLabels: { marginRight: -spacing.sm },
  fullWidth: { flexBasis: '100%' },
  caption: { marginBottom: spacing.xs },
  figures: { maxWidth: '100%' },
}));
