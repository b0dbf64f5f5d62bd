import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { memo, type ReactElement } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimitContext } from '../../components/atoms/FontScaleLimitContext';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../store/account/selectors';
import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { DrawerMenu } from './DrawerMenu';
import { DrawerProfile } from './DrawerProfile';
import { SyncStatus } from './SyncStatus';
import { UpgradeCard } from './UpgradeCard';

interface DrawerContentProps {
  drawerNavigation: DrawerContentComponentProps['navigation'];
}

/** Memoized, because the drawer renders again whenever a screen is opened above it. */
export const DrawerContent = memo(function DrawerContent({
  drawerNavigation,
}: DrawerContentProps): ReactElement {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isOpen = useDrawerStatus() === 'open';
  const isPro = useAppSelector(selectIsPro);

  function openPaywall(): void {
    drawerNavigation.closeDrawer();
    navigation.navigate('Paywall', { reason: 'upgrade' });
  }

  return (
    <View
      aria-hidden={!isOpen}
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      {isOpen && <StatusBar barStyle="light-content" />}
      <ScrollView contentContainerStyle={styles.content}>
        <DrawerProfile />
        <DrawerMenu onClose={() => drawerNavigation.closeDrawer()} />
        {!isPro && <UpgradeCard onPress={openPaywall} />}
      </ScrollView>
      <View style={styles.status}>
        <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>
          <SyncStatus />
        </FontScaleLimitContext>
      </View>
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  status: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
}));
