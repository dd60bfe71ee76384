import { type ColorName, Stack, Text } from '@/ui';

interface Props {
  label: string;
  value: string;
  color?: ColorName;
}

export function CardField({ label, value, color = 'onHero' }: Props) {
  return (
    <Stack>
      <Text variant="label" color="heroMuted">
        {label}
      </Text>
      <Text selectable variant="row" color={color}>
        {value}
      </Text>
    </Stack>
  );
}
