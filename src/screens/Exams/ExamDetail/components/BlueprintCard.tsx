import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Card } from '../../../../components/atoms/Card';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { formatPercent } from '../../../../i18n/formatters';
import type { Domain } from '../../../../services/api/types';
import { MAX_COMPACT_FONT_SCALE, type Theme, useTheme } from '../../../../theme';
import { DomainTopics } from './DomainTopics';

const CHART_RADIUS_DP = 84;
const CHART_INNER_RADIUS_DP = 56;
const SLICE_GAP_DP = 3;

function getSliceColor({ brand, colors, tones }: Theme, domainIndex: number): string {
  const palette = [
    tones.neutral.solid,
    tones.lime.solid,
    tones.info.solid,
    tones.warning.solid,
    tones.tutor.solid,
    tones.success.solid,
    tones.danger.solid,
    colors.gaugeRange,
    tones.warning.foreground,
    brand.paleLime,
    colors.muted,
  ];
  return palette[domainIndex] ?? colors.chartMuted;
}

export function BlueprintCard({ domains }: { domains: Domain[] }): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'blueprint' });
  const theme = useTheme();
  const slices = domains.map((domain, index) => ({
    value: domain.blueprintWeight,
    color: getSliceColor(theme, index),
  }));
  const shares = domains
    .map(({ shortName, blueprintWeight }) => `${shortName} ${formatPercent(blueprintWeight)}`)
    .join(', ');

  return (
    <Card>
      <SectionHeader title={t('title')} subtitle={t('subtitle')} />
      <View
        accessible
        role="img"
        aria-label={t('chart', { shares })}
        style={{ alignSelf: 'center', pointerEvents: 'none' }}
      >
        <PieChart
          data={slices}
          donut
          radius={CHART_RADIUS_DP}
          innerRadius={CHART_INNER_RADIUS_DP}
          innerCircleColor={theme.colors.card}
          strokeColor={theme.colors.card}
          strokeWidth={SLICE_GAP_DP}
        />
        <Stack gap="none" align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Text variant="display">{domains.length}</Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('subjects', { count: domains.length })}
          </Text>
        </Stack>
      </View>
      <View style={{ marginBottom: -theme.spacing.md }}>
        {domains.map((domain, index) => (
          <DomainTopics key={domain.id} domain={domain} color={getSliceColor(theme, index)} />
        ))}
      </View>
    </Card>
  );
}
