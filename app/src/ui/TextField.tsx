import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing; the form refuses it. */
  limit?: number;
}

export function TextField({ label, error, limit, ...input }: Props) {
  const { length } = input.value;
  return (
    <Stack gap="xs">
      <Row spread>
        <Text variant="label">{label}</Text>
        {limit !== undefined && (
          <Text variant="meta" color={length > limit ? 'danger' : 'muted'}>
            {length}/{limit}
          </Text>
        )}
      </Row>
      <InputBox aria-label={label} invalid={Boolean(error)} {...input} />
      <FieldError label={label} message={error} />
    </Stack>
  );
}
