import { DrawerActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  /** A badge or a button at the right. */
  trailing?: ReactNode;
}

/** Heads a tab or a drawer screen. */
export function TabHeader({ title, subtitle, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Titles variant="title" title={title} subtitle={subtitle} />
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Names the browser's tab and its history entry.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Titles variant="heading" title={title} subtitle={subtitle} trailing={trailing} />
    </Row>
  );
}

/** The subtitle runs on under `trailing`, which leaves it room on a small phone. */
function Titles({ variant, title, subtitle, trailing }: Props & { variant: 'title' | 'heading' }) {
  return (
    <Stack grow>
      <Row spread>
        <Text variant={variant} role="heading" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {trailing}
      </Row>
      {subtitle ? (
        <Text variant="meta" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.card, paddingBottom: space.card },
});
