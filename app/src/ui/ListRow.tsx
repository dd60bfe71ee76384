import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';
import { useIsNarrow } from './useIsNarrow';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Stands at the right, or under the detail where that would squeeze the title. */
  badge?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A card of one line and its detail, with whatever leads and trails it. */
export function ListRow({ title, detail, leading, badge, trailing, onPress }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} style={styles.row}>
      {leading}
      <Stack grow>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
        {isNarrow && badge ? <Row style={styles.below}>{badge}</Row> : null}
      </Stack>
      {!isNarrow && badge}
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
  below: { marginTop: space.xs },
});
