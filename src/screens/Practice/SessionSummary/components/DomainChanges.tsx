import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { DomainScoreRow } from '../../../../components/molecules/DomainScoreRow';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectDomainsById } from '../../../../store/exams/selectors';
import type { PracticeRun } from '../../../../store/practice/types';
import { selectReadiness } from '../../../../store/progress/selectors';
import { convertToPercent } from '../../../../utils/convertToPercent';

function computeDeltaPoints(initialScore: number | null, score: number | null): number | undefined {
  if (initialScore === null || score === null) {
    return undefined;
  }
  return convertToPercent(score) - convertToPercent(initialScore);
}

/** The mastery of each domain that `run` practiced, with its change since the run started. */
export function DomainChanges({ run }: { run: PracticeRun }): ReactElement {
  const { t } = useTranslation('practice');
  const domainsById = useAppSelector(selectDomainsById);
  const { domains } = useAppSelector(selectReadiness);
  const practicedDomains = domains.filter(({ domainId }) =>
    run.answers.some(({ item }) => item.domainId === domainId),
  );

  return (
    <Card>
      <SectionHeader variant="overline" title={t('summary.changes')} />
      {practicedDomains.map(({ domainId, mastery, band }) => {
        const score = band === null ? null : mastery;
        return (
          <DomainScoreRow
            key={domainId}
            name={domainsById[domainId]?.shortName ?? ''}
            score={score}
            band={band}
            deltaPoints={computeDeltaPoints(run.initialMasteryByDomainId[domainId] ?? null, score)}
          />
        );
      })}
    </Card>
  );
}
