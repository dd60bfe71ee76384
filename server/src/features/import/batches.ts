import { setImmediate as nextTurn } from 'node:timers/promises';

export const ROWS_PER_BATCH = 5000;

/** Slices a list, and lets the server answer other requests between slices. */
export async function* inBatches<Item>(items: readonly Item[], size = ROWS_PER_BATCH) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
    await nextTurn();
  }
}

export function appendTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) appendTo(groups, keyOf(item), item);
  return groups;
}

/** No stored text holds a NUL, so different values never give the same key. */
export const keyFrom = <Row>(row: Row, columns: readonly (keyof Row)[]) =>
  columns.map((column) => row[column]).join('\0');
