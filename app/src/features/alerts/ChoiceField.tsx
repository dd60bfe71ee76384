import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, useSpokenError } from '@/ui';

interface Props {
  label: string;
  role?: 'radiogroup' | 'group';
  error?: string | false;
  children: ReactNode;
}

export function ChoiceField({ label, role = 'radiogroup', error, children }: Props) {
  useSpokenError(error);
  return (
    <Stack>
      <Text variant="label">{label}</Text>
      <Row wrap style={styles.choices} role={role} aria-label={label}>
        {children}
      </Row>
      {error ? (
        <Text variant="metaStrong" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

// A chip's touch target is taller than it looks, which already spaces the lines.
const styles = StyleSheet.create({ choices: { rowGap: 0 } });
