import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { Touchable } from './Touchable';

/** Takes a browser's keyboard past a long list to the footer. It shows only while it has the focus. */
export function SkipLink({ footer }: { footer: RefObject<View | null> }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  if (Platform.OS !== 'web') return null;
  return (
    <Touchable
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onPress={() => footer.current?.focus()}
      style={[styles.link, !focused && styles.hidden]}
    >
      <Text variant="strong" color="onHero">
        {t('common.skipToActions')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    top: space.card,
    right: space.gutter,
    zIndex: 1,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.ink,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
