import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rows } from './Rows';
import { space } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

export type ListRef<Item> = FlashListRef<Item>;

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<ListRef<Item>>;
  /** Scrolls away with the rows. Its children are spaced as a screen's are. */
  header?: ReactElement;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

const Gap = () => <View style={styles.gap} />;

/** A recycling list that fills a `Screen` with `scroll={false}`, out to its edges. */
export function List<Item>({ header, empty, onRefresh, ...list }: Props<Item>) {
  const pull = usePullToRefresh(onRefresh);
  return (
    <View style={styles.frame}>
      <Rows
        keyboardShouldPersistTaps="handled"
        // FlashList would hold the old first row in place when a filter or a new row changes the top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={empty}
        {...pull}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -space.gutter },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  header: { gap: space.md, paddingBottom: space.md },
  gap: { height: space.sm },
});
