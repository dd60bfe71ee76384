import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Row } from './Stack';
import { colors, fonts, size, space, surface, textGrowth } from './theme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
}

/** The bordered input that text fields and search share. */
export function InputBox({ leading, trailing, invalid, onFocus, onBlur, ...input }: InputBoxProps) {
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={textGrowth.full}
        aria-invalid={invalid}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { ...surface, paddingLeft: space.card, paddingRight: space.xs },
  // The outline shows the focus on an invalid field too.
  focused: { borderColor: colors.ink, outlineColor: colors.ink, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.between,
    fontFamily: fonts.regular,
    // Below 16, Safari zooms the page on focus.
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // On a phone it grows with its text, and must still fit above the keyboard.
  multiline: { minHeight: 120, maxHeight: 160, textAlignVertical: 'top' },
});
