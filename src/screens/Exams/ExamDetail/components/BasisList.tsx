import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { formatPercent } from '../../../../i18n/formatters';
import type { Exam } from '../../../../services/api/types';
import type { Tone } from '../../../../theme';

const BASIS_TONES: Record<Exam['thresholdBasis'], Tone> = {
  official: 'success',
  derived: 'info',
  benchmark: 'info',
  estimate: 'warning',
};

function BasisBadge({ basis }: { basis: Exam['thresholdBasis'] }): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'basis' });
  return <Badge tone={BASIS_TONES[basis]} label={t(`badge.${basis}`)} />;
}

/** Says which figures are official and which are Handa's own. */
export function BasisList({ exam }: { exam: Exam }): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'basis' });
  const { benchmarkName, edition, passThreshold, thresholdBasis, weightBasis } = exam;
  const mark = formatPercent(passThreshold);

  return (
    <ListGroup title={t('title')} footnote={t('edition', { edition })}>
      <ListRow
        title={t('weights')}
        subtitle={t(`weightBasis.${weightBasis}`)}
        trailing={<BasisBadge basis={weightBasis} />}
      />
      <ListRow
        title={t(benchmarkName === null ? 'passMark' : 'benchmarkMark', { mark })}
        subtitle={t(`thresholdBasis.${thresholdBasis}`)}
        trailing={<BasisBadge basis={thresholdBasis} />}
      />
      <ListRow
        title={t('bands')}
        subtitle={t('bandsSubtitle')}
        trailing={<BasisBadge basis="estimate" />}
      />
      <ListRow
        title={t('questions')}
        subtitle={t('questionsSubtitle')}
        trailing={<Badge label={t('questionsBadge')} />}
      />
    </ListGroup>
  );
}
