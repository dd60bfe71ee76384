import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, Icon, radius, size, space, Text, Touchable, Wordmark } from '@/ui';

const ICONS = {
  Home: 'home-outline',
  Outreach: 'people-outline',
  Events: 'ticket-outline',
  Links: 'link-outline',
  Map: 'map-outline',
  Menu: 'restaurant-outline',
  Settings: 'settings-outline',
} as const;
type Section = keyof typeof ICONS;

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const { top, bottom, right } = useSafeAreaInsets();
  const open = useDrawerStatus() === 'open';
  const route = state.routes[state.index];
  const current = route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route?.name;

  function show(name: Section) {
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
      style={[styles.drawer, { paddingTop: top, paddingBottom: bottom, paddingRight: right }]}
    >
      <ScrollView role="navigation" contentContainerStyle={styles.menu}>
        <View style={styles.brand}>
          <Wordmark />
        </View>
        {(Object.keys(ICONS) as Section[]).map((name) => (
          <Entry key={name} name={name} active={name === current} onShow={show} />
        ))}
      </ScrollView>
    </View>
  );
}

interface EntryProps {
  name: Section;
  active: boolean;
  onShow: (name: Section) => void;
}

// Every change of tab redraws the drawer, also while it is closed.
const Entry = memo(function Entry({ name, active, onShow }: EntryProps) {
  const { t } = useTranslation();
  const label = t(`common.screens.${name}`);
  const color = active ? 'onHero' : 'ink';
  return (
    <Touchable
      aria-label={label}
      aria-current={active ? 'page' : undefined}
      onPress={() => onShow(name)}
      style={[styles.entry, active && styles.active]}
    >
      <Icon name={ICONS[name]} size={22} color={color} />
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
});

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
