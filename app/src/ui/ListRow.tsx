import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A card of one line and its detail, between an optional lead and an optional badge or icon. */
export function ListRow({ title, detail, leading, trailing, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.row}>
      {leading}
      <Stack grow>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </Stack>
      {trailing}
    </Card>
  );
}

export function PersonRow({ name, ...row }: Omit<Props, 'title' | 'leading'> & { name: string }) {
  return <ListRow {...row} title={name} leading={<Avatar name={name} />} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.between,
  },
});
