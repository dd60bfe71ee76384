import { FlatList, type FlatListProps } from 'react-native';

/** FlashList's recycled rows leave the page out of order, which is the order that Tab and screen readers follow. */
export function Rows<Item>(list: FlatListProps<Item>) {
  return <FlatList initialNumToRender={15} windowSize={5} {...list} />;
}
