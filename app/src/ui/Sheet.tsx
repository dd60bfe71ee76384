import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dotted } from '@/platform/text';
import { focusableRegion } from './focusableRegion';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { colors, radius, size, space, textGrowth } from './theme';

export interface SheetProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Also called by a tap outside, Android's back button and the Escape key. */
  onClose: () => void;
  /** Scrolls, with the message, when it is long. */
  children?: ReactNode;
  /** Buttons that stay in view. A sheet without them gets a close button. */
  footer?: ReactNode;
}

export function Sheet({ visible, title, message, onClose, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  // KeyboardAvoidingView does not see a keyboard that was open before it, which would cover the buttons.
  useEffect(() => {
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + size.target, paddingLeft: left, paddingRight: right }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom + space.gutter }]}
        >
          <Row spread style={styles.gutter}>
            <Text variant="heading" role="heading" aria-level={2} maxFontSizeMultiplier={textGrowth.limited}>
              {title}
            </Text>
            {footer ? null : (
              <View style={styles.close}>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            )}
          </Row>
          <ScrollView
            {...focusableRegion(dotted(title, message), message || children ? 0 : -1)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.gutter}
          >
            {message ? <Text color="muted">{message}</Text> : null}
            {children ? (
              <Stack gap="sm" style={styles.below}>
                {children}
              </Stack>
            ) : null}
          </ScrollView>
          {footer ? <View style={[styles.gutter, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    gap: space.xs,
    paddingTop: space.gutter,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  gutter: { paddingHorizontal: space.gutter, gap: space.sm },
  // The button is taller than a title, and would push the message away from it.
  close: { marginVertical: -space.xs },
  below: { marginTop: space.xs },
  footer: { marginTop: space.between },
});
