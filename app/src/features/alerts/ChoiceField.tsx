import type { ReactNode } from 'react';
import { Row, Stack, Text } from '@/ui';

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
      <Row wrap gap="xs" role={role} aria-label={label}>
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
