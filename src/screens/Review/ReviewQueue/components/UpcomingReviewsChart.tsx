import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Bar, BarChart } from '../../../../components/organisms/charts/BarChart';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatters';
import { selectUpcomingReviewDays } from '../selectors';

export function UpcomingReviewsChart(): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'week' });
  const bars = useAppSelector(selectUpcomingReviewDays).map(
    ({ endsAt, dueCount }, dayIndex): Bar =>
      dayIndex === 0
        ? { label: t('today'), value: dueCount, tone: 'neutral' }
        : { label: formatDate(endsAt, 'EEE'), value: dueCount },
  );
  const days = bars.map(({ label, value }) => `${label} ${value}`).join(', ');
  return <BarChart summary={t('summary', { days })} bars={bars} height={56} />;
}
