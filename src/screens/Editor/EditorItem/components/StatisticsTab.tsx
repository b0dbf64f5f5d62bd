import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_CALIBRATION_RESPONSE_COUNT } from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { Stack } from '../../../../components/atoms/Stack';
import { Callout } from '../../../../components/molecules/Callout';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { StatRow } from '../../../../components/molecules/StatRow';
import { StateView } from '../../../../components/organisms/StateView';
import { formatPercent } from '../../../../i18n/formatters';
import type { EditorItem } from '../../../../services/api/editorApi';
import { formatNumber } from '../../../../utils/formatNumber';
import { EditorFallback } from '../../components/EditorFallback';
import { useItemStatistics } from '../../hooks/useEditorItems';
import { getDifficultyRating } from '../../itemOptions';
import { AnswerShareRow } from './AnswerShareRow';

export function StatisticsTab({ item }: { item: EditorItem }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const query = useItemStatistics(item.id);
  if (!query.data) {
    return <EditorFallback query={query} />;
  }

  const { attemptCount, correctShare, calibratedDifficulty, answers, suspectedKey } = query.data;
  if (correctShare === null) {
    return (
      <StateView
        illustration="chart"
        title={t('common:notEnoughData')}
        message={t('statistics.emptyMessage')}
        isCompact
      />
    );
  }

  function formatDifficulty(difficulty: number): string {
    const rating = t(`difficulty.${getDifficultyRating(difficulty)}`);
    return `${rating} (${formatNumber(Number(difficulty.toFixed(1)))})`;
  }

  return (
    <>
      {suspectedKey !== null && (
        <Callout
          tone="warning"
          icon={KeyRound}
          title={t('statistics.flagTitle')}
          message={t('statistics.flagMessage', { answer: suspectedKey })}
        />
      )}
      <Card>
        <StatRow
          stats={[
            { label: t('statistics.attempts'), value: t('number', { value: attemptCount }) },
            { label: t('statistics.correct'), value: formatPercent(correctShare) },
          ]}
        />
      </Card>
      <Card>
        <SectionHeader title={t('statistics.answers')} variant="overline" />
        <Stack gap="lg">
          {answers.map(answerShare => (
            <AnswerShareRow
              key={answerShare.answer}
              answerShare={answerShare}
              content={item.content}
              isSuspectedKey={answerShare.answer === suspectedKey}
            />
          ))}
        </Stack>
      </Card>
      <ListGroup
        title={t('field.difficulty')}
        footnote={t('statistics.footnote', { minimum: MIN_CALIBRATION_RESPONSE_COUNT })}
      >
        <ListRow
          title={t('statistics.authored')}
          trailing={<Badge label={formatDifficulty(item.content.difficulty)} />}
        />
        <ListRow
          title={t('statistics.calibrated')}
          trailing={
            <Badge
              label={
                calibratedDifficulty === null
                  ? t('common:notEnoughData')
                  : formatDifficulty(calibratedDifficulty)
              }
            />
          }
        />
      </ListGroup>
    </>
  );
}
