import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { StateView } from '../../../../components/organisms/StateView';
import { TabScrollView } from '../../../../components/templates/TabScrollView';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';

const FEATURES_BY_TAB = {
  trends: [
    { name: 'score', icon: ChartLine, tone: 'success' },
    { name: 'decay', icon: Hourglass, tone: 'warning' },
    { name: 'confidence', icon: Gauge, tone: 'tutor' },
    { name: 'activity', icon: CalendarDays, tone: 'info' },
  ],
  mocks: [
    { name: 'mock', icon: Timer, tone: 'warning' },
    { name: 'report', icon: FileText, tone: 'info' },
    { name: 'change', icon: ChartColumn, tone: 'success' },
  ],
} as const;

export function LockedTab({ tab }: { tab: 'trends' | 'mocks' }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'locked' });
  const navigation = useRootNavigation();
  return (
    <TabScrollView>
      <Card padding="compact">
        <StateView
          illustration="locked"
          title={t(tab)}
          message={t('note')}
          action={{
            label: t('action'),
            onPress: () => navigation.navigate('Paywall', { reason: 'reportCard' }),
          }}
          isCompact
        />
      </Card>
      <ListGroup>
        {FEATURES_BY_TAB[tab].map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`features.${name}Title`)}
            subtitle={t(`features.${name}Text`)}
            icon={icon}
            iconTone={tone}
          />
        ))}
      </ListGroup>
    </TabScrollView>
  );
}
