import { DrawerActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../../components/templates/Screen';
import { usePullToSync } from '../../../hooks/usePullToSync';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { PasskeyOfferCard } from '../../common/PasskeyOfferCard';
import { SyncBanner } from '../../common/SyncBanner';
import { DailyPlanSection } from './components/DailyPlanSection';
import { DiagnosticShortcut } from './components/DiagnosticShortcut';
import { FocusNext } from './components/FocusNext';
import { ForecastCard } from './components/ForecastCard';
import { HomeTitle } from './components/HomeTitle';
import { MockShortcut } from './components/MockShortcut';
import { StudyTiles } from './components/StudyTiles';

export function HomeScreen(): ReactElement {
  const navigation = useRootNavigation();
  const refreshProps = usePullToSync();
  return (
    <Screen
      {...refreshProps}
      titleAlign="left"
      titleContent={<HomeTitle />}
      onOpenMenu={() => navigation.dispatch(DrawerActions.openDrawer())}
      banner={<SyncBanner />}
    >
      <DailyPlanSection />
      <MockShortcut />
      <DiagnosticShortcut />
      <StudyTiles />
      <ForecastCard />
      <FocusNext />
      <PasskeyOfferCard />
    </Screen>
  );
}
