import type { LucideIcon } from 'lucide-react-native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro, selectUser } from '../../store/account/selectors';
import { selectReviewQueue } from '../../store/progress/selectors';
import type { PaywallReason } from '../routes/paywallRoutes';
import { DrawerMenuItem } from './DrawerMenuItem';

interface MenuEntry {
  route:
    | 'ReviewQueue'
    | 'CustomSets'
    | 'Flashcards'
    | 'Bookmarks'
    | 'MockList'
    | 'ReportCard'
    | 'TutorThreads'
    | 'MyExams'
    | 'Settings'
    | 'Editor';
  icon: LucideIcon;
  label: string;
  badge?: string;
  /** Set for a Pro feature. */
  paywallReason?: PaywallReason;
}

export function DrawerMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useRootNavigation();
  const isPro = useAppSelector(selectIsPro);
  const { isEditor } = useAppSelector(selectUser);
  const dueCount = useAppSelector(state => selectReviewQueue(state).length);
  const dueBadge = dueCount > 0 ? String(dueCount) : undefined;

  const entries: MenuEntry[] = [
    { route: 'ReviewQueue', icon: RotateCcw, label: t('drawer.reviewQueue'), badge: dueBadge },
    { route: 'CustomSets', icon: SlidersHorizontal, label: t('drawer.customSets') },
    { route: 'Flashcards', icon: Layers, label: t('drawer.flashcards') },
    { route: 'Bookmarks', icon: BookmarkIcon, label: t('drawer.bookmarks') },
    { route: 'MockList', icon: Timer, label: t('drawer.mockExams'), paywallReason: 'mock' },
    { route: 'ReportCard', icon: ChartLine, label: t('drawer.reportCard') },
    { route: 'TutorThreads', icon: Sparkles, label: t('drawer.tutor'), paywallReason: 'tutor' },
    { route: 'MyExams', icon: GraduationCap, label: t('drawer.myExams') },
    { route: 'Settings', icon: Settings, label: t('drawer.settings') },
  ];
  if (isEditor) {
    entries.push({ route: 'Editor', icon: SquarePen, label: t('drawer.editor') });
  }

  function openEntry({ route, paywallReason }: MenuEntry): void {
    onClose();
    if (paywallReason && !isPro) {
      navigation.navigate('Paywall', { reason: paywallReason });
    } else {
      navigation.navigate(route);
    }
  }

  return (
    <View role="navigation" aria-label={t('drawer.label')} style={{ flexGrow: 1 }}>
      <DrawerMenuItem icon={House} label={t('drawer.home')} isActive onPress={onClose} />
      {entries.map(entry => (
        <DrawerMenuItem
          key={entry.route}
          icon={entry.icon}
          label={entry.label}
          badge={entry.paywallReason && !isPro ? t('common:pro') : entry.badge}
          onPress={() => openEntry(entry)}
        />
      ))}
    </View>
  );
}
