import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, DemoMark, radius, Row, space, Wordmark } from '@/ui';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <StatusBar style="light" />
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Row spread style={styles.hero}>
          <Wordmark onHero />
          <DemoMark />
        </Row>
        <View style={[styles.form, { marginBottom: bottom }]}>
          <SignInForm />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const EDGE = 28;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.hero },
  content: { flexGrow: 1 },
  // The hero takes only spare height, and so gives way to the keyboard.
  hero: {
    flexGrow: 1,
    maxHeight: 220,
    alignItems: 'flex-end',
    paddingHorizontal: EDGE,
    paddingTop: space.gutter,
    paddingBottom: space.xl,
    backgroundColor: colors.hero,
    borderBottomLeftRadius: radius.signIn,
    borderBottomRightRadius: radius.signIn,
  },
  form: { padding: EDGE },
});
