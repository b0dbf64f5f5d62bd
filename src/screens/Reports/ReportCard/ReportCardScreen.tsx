import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Toolbar } from '../../../components/molecules/Toolbar';
import { Screen } from '../../../components/templates/Screen';
import { useAppSelector } from '../../../hooks/useStore';
import type { ReportCardTab } from '../../../navigation/routes/reportRoutes';
import type { RouteProps } from '../../../navigation/types';
import { selectIsPro } from '../../../store/account/selectors';
import { selectActiveExam } from '../../../store/exams/selectors';
import { SyncBanner } from '../../common/SyncBanner';
import { HistoryTab } from './components/history/HistoryTab';
import { LockedTab } from './components/LockedTab';
import { MasteryTab } from './components/mastery/MasteryTab';
import { MocksTab } from './components/mocks/MocksTab';
import { TrendsTab } from './components/trends/TrendsTab';

const TABS: ReportCardTab[] = ['mastery', 'trends', 'history', 'mocks'];
const PRO_TABS: ReportCardTab[] = ['trends', 'mocks'];

function TabContent({ tab, isPro }: { tab: ReportCardTab; isPro: boolean }): ReactElement {
  switch (tab) {
    case 'mastery':
      return <MasteryTab />;
    case 'trends':
      return isPro ? <TrendsTab /> : <LockedTab tab={tab} />;
    case 'history':
      return <HistoryTab />;
    case 'mocks':
      return isPro ? <MocksTab /> : <LockedTab tab={tab} />;
  }
}

export function ReportCardScreen({ navigation, route }: RouteProps<'ReportCard'>): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'card' });
  const exam = useAppSelector(selectActiveExam);
  const isPro = useAppSelector(selectIsPro);
  const [tab, setTab] = useState(route.params?.tab ?? 'mastery');

  const isTabLocked = (value: ReportCardTab): boolean => !isPro && PRO_TABS.includes(value);

  function selectTab(selectedTab: ReportCardTab): void {
    setTab(selectedTab);
    if (isTabLocked(selectedTab)) {
      navigation.navigate('Paywall', { reason: 'reportCard' });
    }
  }

  return (
    <Screen
      title={t('title')}
      subtitle={exam.shortName}
      onBack={navigation.goBack}
      banner={<SyncBanner />}
      isScrollable={false}
    >
      <Toolbar>
        <SegmentedControl
          role="tab"
          label={t('title')}
          options={TABS.map(value => ({
            value,
            label: t(`tabs.${value}`),
            isLocked: isTabLocked(value),
          }))}
          value={tab}
          onChange={selectTab}
        />
      </Toolbar>
      <TabContent tab={tab} isPro={isPro} />
    </Screen>
  );
}
