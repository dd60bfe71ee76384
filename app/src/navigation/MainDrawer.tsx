import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useReopenDrafts } from '@/features/auth';
import { EventsScreen } from '@/features/events';
import { LinksScreen } from '@/features/links';
import { MapScreen } from '@/features/map';
import { MenuScreen } from '@/features/menu';
import { OutreachScreen } from '@/features/outreach';
import { SettingsScreen } from '@/features/settings';
import { colors, size } from '@/ui';
import { DrawerMenu } from './DrawerMenu';
import type { DrawerParams } from './routes';
import { sceneLayout } from './Scene';
import { Tabs } from './Tabs';

const Drawer = createDrawerNavigator<DrawerParams>();

export function MainDrawer() {
  const { t } = useTranslation();
  useReopenDrafts();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenLayout={sceneLayout}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: name === 'Tabs' ? undefined : t(`common.screens.${name}`),
        drawerPosition: 'right',
        drawerType: 'front',
        drawerStyle: { width: size.drawer, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('common.closeDrawer'),
      })}
    >
      <Drawer.Screen name="Tabs" component={Tabs} />
      <Drawer.Screen name="Outreach" component={OutreachScreen} />
      <Drawer.Screen name="Events" component={EventsScreen} />
      <Drawer.Screen name="Links" component={LinksScreen} />
      <Drawer.Screen name="Map" component={MapScreen} />
      <Drawer.Screen name="Menu" component={MenuScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
