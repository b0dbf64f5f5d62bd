import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HomeScreen } from '../../screens/Home/Home/HomeScreen';
import { useTheme } from '../../theme';
import { FocusedStoreProvider } from '../FocusedStoreProvider';
import { DrawerContent } from './DrawerContent';

const MAX_DRAWER_WIDTH_DP = 316;

const Drawer = createDrawerNavigator<{ Home: undefined }>();

function renderDrawerContent({ navigation }: DrawerContentComponentProps): ReactElement {
  return <DrawerContent drawerNavigation={navigation} />;
}

export function HomeDrawer(): ReactElement {
  const { t } = useTranslation('home');
  const { brand, colors, radii, scheme, sizes } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <FocusedStoreProvider>
      <Drawer.Navigator
        drawerContent={renderDrawerContent}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: t('drawer.close'),
          drawerStyle: {
            width: Math.min(MAX_DRAWER_WIDTH_DP, width - sizes.touchTarget),
            backgroundColor: scheme === 'dark' ? colors.card : brand.midnight,
            borderTopRightRadius: radii.sheet,
            borderBottomRightRadius: radii.sheet,
          },
        }}
      >
        <Drawer.Screen name="Home" component={HomeScreen} />
      </Drawer.Navigator>
    </FocusedStoreProvider>
  );
}
