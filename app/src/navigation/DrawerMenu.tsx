import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, Icon, radius, size, space, Text, Touchable, Wordmark } from '@/ui';

const entries = [
  ['Home', 'home-outline'],
  ['Outreach', 'people-outline'],
  ['Events', 'ticket-outline'],
  ['Links', 'link-outline'],
  ['Map', 'map-outline'],
  ['Menu', 'restaurant-outline'],
  ['Settings', 'settings-outline'],
] as const;

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const { top, bottom, right } = useSafeAreaInsets();
  const open = useDrawerStatus() === 'open';
  const route = state.routes[state.index];
  const current = route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route?.name;

  function show(name: string) {
    if (name === 'Home') navigation.navigate('Tabs', { screen: name });
    else navigation.navigate(name);
    navigation.closeDrawer();
  }

  return (
    <View
      role="dialog"
      aria-label={t('common.openDrawer')}
      aria-modal={open}
      aria-hidden={!open}
      {...{ inert: !open }}
      style={styles.drawer}
    >
      <ScrollView
        role="navigation"
        contentContainerStyle={[styles.menu, { paddingTop: top, paddingBottom: bottom, marginRight: right }]}
      >
        <View style={styles.brand}>
          <Wordmark />
        </View>
        {entries.map(([name, icon]) => {
          const active = current === name;
          const color = active ? 'onHero' : 'ink';
          return (
            <Touchable
              key={name}
              aria-label={t(`common.screens.${name}`)}
              aria-current={active ? 'page' : undefined}
              onPress={() => show(name)}
              style={[styles.entry, active && styles.active]}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="strong" color={color}>
                {t(`common.screens.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  menu: { paddingHorizontal: space.md },
  brand: {
    paddingHorizontal: space.card,
    paddingVertical: space.gutter,
    marginBottom: space.between,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  entry: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
  },
  active: { backgroundColor: colors.ink },
});
