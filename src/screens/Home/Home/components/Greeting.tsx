import { getHours } from 'date-fns/getHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Timestamp } from '../../../../../engine/src/index.ts';
import { Text } from '../../../../components/atoms/Text';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectUser } from '../../../../store/account/selectors';
import { selectNow } from '../../../../store/clock/selectors';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(now: Timestamp): 'morning' | 'afternoon' | 'evening' {
  const hour = getHours(now);
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

export function Greeting(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'plan' });
  const dayPeriod = useAppSelector(state => getDayPeriod(selectNow(state)));
  const [firstName] = useAppSelector(selectUser).displayName.split(' ');
  const greeting = t(dayPeriod);
  return (
    <Text role="heading" variant="title" tone="onNavy" numberOfLines={2}>
      {firstName ? t('namedGreeting', { greeting, name: firstName }) : greeting}
    </Text>
  );
}
