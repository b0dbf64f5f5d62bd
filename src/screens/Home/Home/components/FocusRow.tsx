import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DomainReadiness } from '../../../../../engine/src/index.ts';
import { Spinner } from '../../../../components/atoms/Spinner';
import { ListRow } from '../../../../components/molecules/ListRow';
import { MasteryRing } from '../../../../components/molecules/MasteryRing';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatPercent } from '../../../../i18n/formatters';
import { selectNow } from '../../../../store/clock/selectors';
import { selectDomainsById } from '../../../../store/exams/selectors';
import { getBandTone } from '../../../../theme';
import { formatWeeklyChange } from '../formatWeeklyChange';
import { selectWeeklyChange } from '../selectors';

/** From this many days without practice, the gap matters more than the weekly change. */
const STALE_DAY_COUNT = 4;

interface FocusRowProps {
  readiness: DomainReadiness;
  isStarting: boolean;
  onPress: () => void;
}

export function FocusRow({ readiness, isStarting, onPress }: FocusRowProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { domainId, band, mastery, lastPracticedAt } = readiness;
  const name = useAppSelector(selectDomainsById)[domainId]?.shortName ?? domainId;
  const weeklyChange = useAppSelector(selectWeeklyChange)?.masteryByDomainId[domainId];
  const now = useAppSelector(selectNow);

  function getSubtitle(): string {
    if (lastPracticedAt === null) {
      return t('focus.notPracticed');
    }
    if (band === null) {
      return t('common:notEnoughData');
    }
    const idleDayCount = Math.max(0, differenceInCalendarDays(now, lastPracticedAt));
    const changeText = idleDayCount < STALE_DAY_COUNT ? formatWeeklyChange(weeklyChange) : null;
    return changeText ?? t('focus.lastPracticed', { count: idleDayCount });
  }

  const subtitle = getSubtitle();
  const hasScore = band !== null && mastery !== null;
  const scoreDetails = hasScore ? [formatPercent(mastery), t(`common:band.${band}`)] : [];

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      accessibilityLabel={t('focus.label', {
        name,
        details: [...scoreDetails, subtitle].join(', '),
      })}
      leading={
        <MasteryRing
          label={t('focus.mastery', { name })}
          value={hasScore ? mastery : null}
          tone={getBandTone(band)}
        />
      }
      action={isStarting ? <Spinner /> : undefined}
      onPress={onPress}
    />
  );
}
