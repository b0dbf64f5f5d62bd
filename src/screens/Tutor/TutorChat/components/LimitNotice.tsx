import { parseISO } from 'date-fns/parseISO';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TUTOR_DAILY_MESSAGE_LIMIT } from '../../../../../engine/src/index.ts';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatters';
import { selectLocalDate } from '../../../../store/clock/selectors';
import { getLocalDate } from '../../../../utils/localDate';

export function LimitNotice({ resetsAt }: { resetsAt: string }): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'limit' });
  const isToday = useAppSelector(selectLocalDate) === getLocalDate(parseISO(resetsAt));
  return (
    <ListRow
      icon={Hourglass}
      iconTone="tutor"
      title={t('title', { limit: TUTOR_DAILY_MESSAGE_LIMIT })}
      subtitle={t(isToday ? 'resetsToday' : 'resetsTomorrow', { time: formatDate(resetsAt, 'p') })}
    />
  );
}
