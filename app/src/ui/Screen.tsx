import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusableRegion } from './focusableRegion';
import { SkipLink } from './SkipLink';
import { colors, space } from './theme';
import { useBottomInset } from './useBottomInset';
import { useFocusedFieldInView } from './useFocusedFieldInView';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  header: ReactNode;
  children: ReactNode;
  /** Stays in view, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** false when a child, such as a `List`, scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({ header, children, footer, scroll = true, onRefresh }: Props) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const pull = usePullToRefresh(onRefresh);
  const focusedFieldInView = useFocusedFieldInView();
  const footerRef = useRef<View>(null);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        role="main"
        style={[
          styles.fill,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header}
        {footer && !scroll ? <SkipLink footer={footerRef} /> : null}
        {scroll ? (
          <ScrollView
            {...focusedFieldInView}
            {...focusableRegion(t('common.content'))}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrolled]}
            refreshControl={pull && <RefreshControl {...pull} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footer ? (
          <View ref={footerRef} {...focusableRegion(t('common.actions'), -1)} style={styles.footer}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { paddingHorizontal: space.gutter, gap: space.md },
  scrolled: { paddingBottom: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
