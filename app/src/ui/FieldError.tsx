import { Text } from './Text';
import { useSpokenError } from './useSpokenError';

export function FieldError({ label, message }: { label: string; message?: string | false }) {
  useSpokenError(message && `${label}: ${message}`);
  if (!message) return null;
  return (
    <Text variant="metaStrong" color="danger" role="alert">
      {message}
    </Text>
  );
}
