import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Row } from './Stack';
import { space } from './theme';

interface RowProps {
  role: 'radiogroup' | 'group';
  label: string;
  children: ReactNode;
}

/** Runs to the screen's edges and scrolls sideways. */
export function ChipRow({ role, label, children }: RowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role={role} aria-label={label} style={styles.row}>
        {children}
      </Row>
    </ScrollView>
  );
}

/** One choice among chips. */
export function Chips<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than they look, so the row gives that height back.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  row: { paddingHorizontal: space.gutter },
});
