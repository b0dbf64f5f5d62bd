import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DomainScoreRow } from '../../../../components/molecules/DomainScoreRow';
import { getDomainName, getSectionName, hasOneDomainPerSection } from '../../../common/examParts';
import { ScoreRowsCard } from '../../components/ScoreRowsCard';
import type { TestReport } from '../hooks/useTestReport';

export function ScoreBreakdown({ exam, result }: TestReport): ReactElement {
  const { t } = useTranslation('reports');
  const { domains, sections, sectionMinimum } = result;
  const areDomainsSections = hasOneDomainPerSection(exam);
  const domainMinimum = areDomainsSections ? sectionMinimum : null;

  return (
    <>
      {sections.length > 0 && !areDomainsSections && (
        <ScoreRowsCard title={t('report.bySection')} minimum={sectionMinimum}>
          {sections.map(({ code, score, isBelowMinimum, scaledScore }) => (
            <DomainScoreRow
              key={code}
              name={getSectionName(exam, code)}
              score={score}
              minimum={sectionMinimum}
              tone={isBelowMinimum ? 'danger' : 'neutral'}
              caption={
                scaledScore
                  ? t('report.sectionScaled', { range: t('range', scaledScore) })
                  : undefined
              }
            />
          ))}
        </ScoreRowsCard>
      )}
      <ScoreRowsCard title={t('bySubject')} minimum={domainMinimum}>
        {domains.map(({ domainId, score, band }) => (
          <DomainScoreRow
            key={domainId}
            name={getDomainName(exam, domainId)}
            score={score}
            band={band}
            minimum={domainMinimum}
          />
        ))}
      </ScoreRowsCard>
    </>
  );
}
