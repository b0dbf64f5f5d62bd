import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DomainReadiness } from '../../../../../../engine/src/index.ts';
import { DomainScoreRow } from '../../../../../components/molecules/DomainScoreRow';
import { TabScrollView } from '../../../../../components/templates/TabScrollView';
import { usePullToSync } from '../../../../../hooks/usePullToSync';
import { useAppSelector } from '../../../../../hooks/useStore';
import { formatDate, formatPercent } from '../../../../../i18n/formatters';
import { selectActiveEnrolledExam } from '../../../../../store/exams/selectors';
import { selectReadiness } from '../../../../../store/progress/selectors';
import { getDomainName, hasOneDomainPerSection } from '../../../../common/examParts';
import { PracticeDomainButton } from '../../../components/PracticeDomainButton';
import { ScoreRowsCard } from '../../../components/ScoreRowsCard';
import { EstimatedScoreCard } from './EstimatedScoreCard';
import { StudyTotalsCard } from './StudyTotalsCard';

export function MasteryTab(): ReactElement {
  const { t } = useTranslation('reports');
  const { exam, progress } = useAppSelector(selectActiveEnrolledExam);
  const { domains, weakDomainIds, estimatedScore } = useAppSelector(selectReadiness);
  const refreshProps = usePullToSync();
  const minimum = hasOneDomainPerSection(exam) ? exam.sectionMinimum : null;
  const [weakestDomainId] = weakDomainIds;

  function formatCaption(domain: DomainReadiness): string {
    const { attemptCount, lastPracticedAt, loweredReason, forecastScore } = domain;
    if (lastPracticedAt === null) {
      return t('mastery.notPracticed');
    }
    const answers = t('answerCount', { count: attemptCount });
    if (loweredReason !== null && forecastScore !== null) {
      return t('mastery.lowered', { score: formatPercent(forecastScore) });
    }
    return t('mastery.lastPracticed', { answers, date: formatDate(lastPracticedAt) });
  }

  return (
    <TabScrollView {...refreshProps}>
      <EstimatedScoreCard />
      <ScoreRowsCard title={t('bySubject')} minimum={minimum}>
        {domains.map(domain => (
          <DomainScoreRow
            key={domain.domainId}
            name={getDomainName(exam, domain.domainId)}
            score={domain.band === null ? null : domain.mastery}
            band={domain.band}
            minimum={minimum}
            caption={formatCaption(domain)}
          />
        ))}
        {estimatedScore !== null && weakestDomainId !== undefined && (
          <PracticeDomainButton
            label={t('practice', { subject: getDomainName(exam, weakestDomainId) })}
            domainId={weakestDomainId}
          />
        )}
      </ScoreRowsCard>
      <StudyTotalsCard days={Object.values(progress.days)} />
    </TabScrollView>
  );
}
