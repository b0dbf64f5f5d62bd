import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListRow } from '../../../components/molecules/ListRow';
import { NavyScreen } from '../../../components/templates/NavyScreen';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { isCertain, listMistakes } from '../../../store/practice/runResults';
import { selectPracticeRun } from '../../../store/practice/selectors';
import { SyncBanner } from '../../common/SyncBanner';
import { DomainChanges } from './components/DomainChanges';
import { GradeCounts } from './components/GradeCounts';
import { NextActions } from './components/NextActions';
import { RunStatistics } from './components/RunStatistics';
import { SummaryHero } from './components/SummaryHero';

/** Keeps the label on one line in a narrow window. */
const MIN_REVIEW_BUTTON_WIDTH_DP = 164;

export function SessionSummaryScreen({
  navigation,
}: RouteProps<'SessionSummary'>): ReactElement | null {
  const { t } = useTranslation(['practice', 'common']);
  // "Keep practicing" and "Undo last grade" change the store's run before this screen has left.
  const [run] = useState(useAppSelector(selectPracticeRun));
  if (!run?.ending) {
    return null;
  }

  const mistakes = listMistakes(run);
  const certainMistakeCount = mistakes.filter(isCertain).length;
  const openMistakes = (): void => navigation.navigate('SessionMistakes', { mistakes });

  const footer = (
    <Row>
      {mistakes.length > 0 && (
        <Button
          isFlexible
          variant="outline"
          label={t('summary.reviewMistakes')}
          onPress={openMistakes}
          style={{ minWidth: MIN_REVIEW_BUTTON_WIDTH_DP }}
        />
      )}
      <Button isFlexible label={t('common:done')} onPress={navigation.goBack} />
    </Row>
  );

  return (
    <NavyScreen
      title={t('summary.screenTitle')}
      hero={<SummaryHero run={run} endReason={run.ending.reason} />}
      banner={<SyncBanner />}
      footer={footer}
    >
      <RunStatistics run={run} endedAt={run.ending.endedAt} />
      {run.answers.length > 0 && <DomainChanges run={run} />}
      {run.grades.length > 0 && <GradeCounts run={run} />}
      {certainMistakeCount > 0 && (
        <ListGroup>
          <ListRow
            icon={Zap}
            iconTone="warning"
            title={t('summary.certainButWrong', { count: certainMistakeCount })}
            subtitle={t('summary.certainButWrongHint')}
            onPress={openMistakes}
          />
        </ListGroup>
      )}
      <NextActions endReason={run.ending.reason} />
    </NavyScreen>
  );
}
