import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoursesScreen } from '@/features/courses';
import { HomeScreen } from '@/features/home';
import { IdCardScreen } from '@/features/idCard';
import { NewsScreen } from '@/features/news';
import { TimetableScreen } from '@/features/timetable';
import { useSession } from '@/platform/session';
import { colors, Icon, space, typography } from '@/ui';
import type { TabParams } from './routes';
import { sceneLayout } from './Scene';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 60;
const icons = {
  Home: 'home',
  IdCard: 'id-card',
  News: 'newspaper',
  Courses: 'school',
  Timetable: 'calendar',
} as const;

export function Tabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const teaches = useSession(({ staff }) => staff?.role === 'academic');
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <View role="navigation" aria-label={t('common.tabs')}>
          <BottomTabBar {...props} />
        </View>
      )}
      screenLayout={sceneLayout}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.screens.${name}`),
        tabBarAccessibilityLabel: t(`common.screens.${name}`),
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? icons[name] : `${icons[name]}-outline`}
            size={24}
            color={focused ? 'ink' : 'muted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="IdCard" component={IdCardScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      {teaches && (
        <>
          <Tab.Screen name="Courses" component={CoursesScreen} />
          <Tab.Screen name="Timetable" component={TimetableScreen} />
        </>
      )}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, borderTopWidth: 1, elevation: 0 },
  // "Credencial" needs the tab's whole width on a 320-wide phone.
  label: { ...typography.tiny, fontWeight: 'normal', marginHorizontal: -space.xs, maxWidth: 100 },
});
