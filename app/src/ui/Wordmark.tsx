import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

/** The app's name in two weights. It is larger on the black ground of Sign-in. */
export function Wordmark({ onHero }: { onHero?: boolean }) {
  const { t } = useTranslation();
  const color = onHero ? 'onHero' : 'ink';
  return (
    <View>
      <Text color={color} allowFontScaling={false} style={[styles.top, onHero && styles.largeTop]}>
        {t('common.wordmark.top')}
      </Text>
      <Text variant="title" color={color} allowFontScaling={false} style={onHero && styles.largeMain}>
        {t('common.wordmark.main')}
      </Text>
      <Text
        variant="label"
        color={onHero ? 'accent' : 'accentText'}
        allowFontScaling={false}
        style={styles.tagline}
      >
        {t('common.wordmark.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { fontSize: 14, lineHeight: 18, letterSpacing: 3.5 },
  largeTop: { fontSize: 18, lineHeight: 22, letterSpacing: 4 },
  largeMain: { fontSize: 38, lineHeight: 44 },
  tagline: { fontSize: 11, letterSpacing: 1.5, marginTop: space.xs },
});
