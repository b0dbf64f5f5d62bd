import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '../../../../../components/atoms/Deferred';
import { TabScrollView } from '../../../../../components/templates/TabScrollView';
import { usePullToSync } from '../../../../../hooks/usePullToSync';
import { useAppSelector } from '../../../../../hooks/useStore';
import { selectActiveEnrolledExam } from '../../../../../store/exams/selectors';
import { selectReadiness } from '../../../../../store/progress/selectors';
import { getDomainName, hasOneDomainPerSection } from '../../../../common/examParts';
import { PracticeDomainButton } from '../../../components/PracticeDomainButton';
import { ScoreRowsCard } from '../../../components/ScoreRowsCard';
import { EstimatedScoreCard } from './EstimatedScoreCard';
import { MasteryRow } from './MasteryRow';
import { StudyTotalsCard } from './StudyTotalsCard';

export function MasteryTab(): ReactElement {
  const { t } = useTranslation('reports');
  const { exam, progress } = useAppSelector(selectActiveEnrolledExam);
  const { domains, weakDomainIds, estimatedScore } = useAppSelector(selectReadiness);
  const refreshProps = usePullToSync();
  const minimum = hasOneDomainPerSection(exam) ? exam.sectionMinimum : null;
  const [weakestDomainId] = weakDomainIds;

  return (
    <TabScrollView {...refreshProps}>
      <EstimatedScoreCard />
      <Deferred>
        <ScoreRowsCard title={t('bySubject')} minimum={minimum}>
          {domains.map(domain => (
            <MasteryRow
              key={domain.domainId}
              name={getDomainName(exam, domain.domainId)}
              domain={domain}
              minimum={minimum}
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
      </Deferred>
    </TabScrollView>
  );
}
