import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../../../components/atoms/Card';
import { Row } from '../../../../../components/atoms/Row';
import { Stack } from '../../../../../components/atoms/Stack';
import { Text } from '../../../../../components/atoms/Text';
import { SectionHeader } from '../../../../../components/molecules/SectionHeader';
import { ChartLabel } from '../../../../../components/organisms/charts/ChartLabel';
import { useAppSelector } from '../../../../../hooks/useStore';
import { formatDate } from '../../../../../i18n/formatters';
import type { Trends } from '../../../../../services/api/reportsApi';
import { selectLocalDate } from '../../../../../store/clock/selectors';
import { createStyles } from '../../../../../theme';
import { type ActivityDay, buildActivityWeeks } from './buildActivityWeeks';

const WEEK_COUNT = 13;
/** Indexed by `ActivityDay.level`. Level 0 has the track's color. */
const LEVEL_OPACITIES = [1, 0.35, 0.65, 1];

function Cell({ level }: { level: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, level > 0 && styles.activeCell, { opacity: LEVEL_OPACITIES[level] }]}
    />
  );
}

function WeekColumn({ days }: { days: ActivityDay[] }): ReactElement {
  const styles = useStyles();
  const monthStart = days.find(({ localDate }) => localDate.endsWith('-01'));
  return (
    <Stack gap="xs" isFlexible style={styles.week}>
      {monthStart && (
        <ChartLabel style={styles.month}>{formatDate(monthStart.localDate, 'MMM')}</ChartLabel>
      )}
      {days.map(({ localDate, level }) => (
        <Cell key={localDate} level={level} />
      ))}
    </Stack>
  );
}

export function ActivityCard({ activity }: Pick<Trends, 'activity'>): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'trends.activity' });
  const styles = useStyles();
  const weeks = buildActivityWeeks(activity, useAppSelector(selectLocalDate), WEEK_COUNT);
  const count = weeks.flat().filter(({ level }) => level > 0).length;
  const summary = t('subtitle', { count, weekCount: WEEK_COUNT });

  return (
    <Card>
      <SectionHeader title={t('title')} subtitle={summary} />
      <Stack accessible role="img" aria-label={summary}>
        <Row gap="xs" align="flex-start">
          {weeks.map((days, index) => (
            <WeekColumn key={index} days={days} />
          ))}
        </Row>
        <Row gap="xs" justify="flex-end">
          <Text variant="footnote">{t('less')}</Text>
          {LEVEL_OPACITIES.map((_, level) => (
            <View key={level} style={styles.legendCell}>
              <Cell level={level} />
            </View>
          ))}
          <Text variant="footnote">{t('more')}</Text>
        </Row>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ brand, colors, spacing }) => ({
  week: { paddingTop: spacing.xl },
  month: { position: 'absolute', top: 0, left: 0, width: 40, maxWidth: 40 },
  cell: { aspectRatio: 1, borderRadius: spacing.xs, backgroundColor: colors.track },
  activeCell: { backgroundColor: brand.lime },
  legendCell: { width: 14 },
}));
