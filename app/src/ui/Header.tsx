import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Titles variant="heading" title={title} subtitle={subtitle} />
      {trailing}
    </Row>
  );
}

function Titles({ variant, title, subtitle }: Props & { variant: 'title' | 'heading' }) {
  return (
    <Stack grow>
      <Text variant={variant} role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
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
