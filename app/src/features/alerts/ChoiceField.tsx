import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError, Row, Stack, Text } from '@/ui';

interface Props {
  label: string;
  role?: 'radiogroup' | 'group';
  error?: string | false;
  children: ReactNode;
}

export function ChoiceField({ label, role = 'radiogroup', error, children }: Props) {
  return (
    <Stack>
      <Text variant="label">{label}</Text>
      <Row wrap style={styles.choices} role={role} aria-label={label}>
        {children}
      </Row>
      <FieldError label={label} message={error} />
    </Stack>
  );
}

// A chip's touch target is taller than it looks, which already spaces the lines.
const styles = StyleSheet.create({ choices: { rowGap: 0 } });
