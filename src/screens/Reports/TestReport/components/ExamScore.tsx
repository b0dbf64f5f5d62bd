import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { formatPercent } from '../../../../i18n/formatters';
import type { SessionResult } from '../../../../services/api/types';
import { createStyles } from '../../../../theme';

interface ScorePanelProps {
  label: string;
  value: string;
  note: string;
}

function ScorePanel({ label, value, note }: ScorePanelProps): ReactElement {
  return (
    <Stack accessible gap="xs" style={useStyles().panel}>
      <Row justify="space-between" shouldWrap>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="title">{value}</Text>
      </Row>
      <Text variant="caption">{note}</Text>
    </Stack>
  );
}

/** The score by the exam's own rule, where that differs from the share correct. */
export function ExamScore({ result }: { result: SessionResult }): ReactElement | null {
  const { t } = useTranslation('reports');
  const { scaledScore, adjustedScore, itemCount } = result;
  if (scaledScore) {
    return (
      <ScorePanel
        label={t('report.examScore.scaled')}
        value={t('range', scaledScore)}
        note={t('report.examScore.scaledNote')}
      />
    );
  }
  if (!adjustedScore) {
    return null;
  }
  const { rule, score } = adjustedScore;
  const points = Number(adjustedScore.points.toFixed(2));
  return (
    <ScorePanel
      label={t(`report.examScore.${rule}`)}
      value={formatPercent(score)}
      note={t(`report.examScore.${rule}Note`, { points, itemCount })}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.fill },
}));
