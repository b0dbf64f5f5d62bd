import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { ListRow } from '../../../../components/molecules/ListRow';
import { MasteryRing } from '../../../../components/molecules/MasteryRing';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectActiveExam, selectHasEnrollment } from '../../../../store/exams/selectors';
import type { TestKind } from '../../../../store/testRuns/types';
import { getBandTone } from '../../../../theme';
import { getDomainName } from '../../../common/examParts';
import { PracticeDomainButton } from '../../components/PracticeDomainButton';
import type { TestReport } from '../hooks/useTestReport';

export function NextStepCard({
  exam,
  result,
  kind,
}: TestReport & { kind: TestKind }): ReactElement | null {
  const { t } = useTranslation('reports', { keyPrefix: 'report.nextStep' });
  // Practice draws from the active exam, and a mock can expire while another exam is active.
  const canPractice = useAppSelector(
    state => selectHasEnrollment(state) && selectActiveExam(state).id === exam.id,
  );
  const [weakestDomain] = [...result.domains].sort((first, second) => first.score - second.score);
  if (!weakestDomain || weakestDomain.score === 1) {
    return null;
  }

  const { domainId, score, band, correctCount, itemCount } = weakestDomain;
  const name = getDomainName(exam, domainId);
  return (
    <Card style={{ gap: 0 }}>
      <SectionHeader variant="overline" title={t(kind)} />
      <ListRow
        title={name}
        subtitle={t('reason', { correctCount, itemCount })}
        leading={<MasteryRing label={t('lowestScore')} value={score} tone={getBandTone(band)} />}
      />
      {canPractice && <PracticeDomainButton label={t('action')} domainId={domainId} />}
    </Card>
  );
}
