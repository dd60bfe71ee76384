import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { space, textGrowth, typography } from './theme';
import { useIsNarrow } from './useIsNarrow';

interface Props {
  title: string;
  subtitle?: string;
  /** A badge or a button at the right. */
  trailing?: ReactNode;
}

/** Heads a tab, or a drawer screen, which has no tab bar and so gets a way back to the tabs. */
export function TabHeader({ title, subtitle, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Row gap={isTab ? 'sm' : 'md'} style={styles.header}>
      {!isTab && <BackButton />}
      <Titles variant={isTab ? 'title' : 'heading'} title={title} subtitle={subtitle} />
      {trailing}
      <IconButton
        icon="menu-outline"
        label={t('common.openDrawer')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </Row>
  );
}

/** Heads a screen that was pushed on top of another. */
export function DetailHeader({ title, subtitle, trailing }: Props) {
  const navigation = useNavigation();
  // On a small phone, a badge wraps the title, and a subtitle beside the button would wrap too.
  const isCrowded = useIsNarrow() && Boolean(trailing);
  // Names the browser's tab and its history entry.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Stack gap="xs" style={styles.header}>
      <Row gap="md">
        <BackButton />
        <Titles
          variant="heading"
          title={title}
          subtitle={isCrowded ? undefined : subtitle}
          trailing={trailing}
        />
      </Row>
      {isCrowded && <Subtitle text={subtitle} />}
    </Stack>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A link that waited for sign-in can leave its screen with none below it.
  const leave = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: 'Main' }] });
  return <IconButton icon="arrow-back" label={t('common.back')} onPress={leave} />;
}

function Titles({ variant, title, subtitle, trailing }: Props & { variant: 'title' | 'heading' }) {
  return (
    <Stack grow style={variant === 'title' && styles.tabTitles}>
      <Row spread>
        <Text variant={variant} role="heading" numberOfLines={3} maxFontSizeMultiplier={textGrowth.limited}>
          {title}
        </Text>
        {trailing}
      </Row>
      <Subtitle text={subtitle} />
    </Stack>
  );
}

function Subtitle({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <Text variant="meta" maxFontSizeMultiplier={textGrowth.limited}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingVertical: space.card },
  // A tab's subtitle arrives with its data, and must not move the page.
  tabTitles: { minHeight: typography.title.lineHeight + typography.meta.lineHeight },
});
