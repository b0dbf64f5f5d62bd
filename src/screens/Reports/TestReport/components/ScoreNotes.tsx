import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../../components/atoms/Text';
import { Callout } from '../../../../components/molecules/Callout';
import { getBandCaption, getLoweredBandMessage } from '../../../../i18n/bandText';
import { formatPercent } from '../../../../i18n/formatters';
import { getSectionName } from '../../../common/examParts';
import type { TestReport } from '../hooks/useTestReport';

/** The facts that qualify a test's score or band. */
export function ScoreNotes({ exam, session, result }: TestReport): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'report' });
  const { sectionMinimum, loweredReason, unansweredCount } = result;
  const hasTimedOut = session.endsAt !== null && session.submittedAt === session.endsAt;
  const failedSectionNames = result.sections
    .filter(section => section.isBelowMinimum)
    .map(section => getSectionName(exam, section.code));
  const bandCaption = getBandCaption(exam);

  return (
    <>
      {hasTimedOut && <Callout icon={Timer} message={t('timedOut', { count: unansweredCount })} />}
      {sectionMinimum !== null && failedSectionNames.length > 0 && (
        <Callout
          tone="warning"
          title={t('belowMinimum', { minimum: formatPercent(sectionMinimum) })}
          message={failedSectionNames.join(', ')}
        />
      )}
      {loweredReason && <Text variant="caption">{getLoweredBandMessage(loweredReason)}</Text>}
      {bandCaption !== null && <Text variant="caption">{bandCaption}</Text>}
      {session.isShortened && <Text variant="caption">{t('shortened')}</Text>}
    </>
  );
}
