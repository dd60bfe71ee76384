import { focusManager, type Query, type QueryKey } from '@tanstack/react-query';
import { SECOND } from '@university-staff/core/calendar';
import { onClockSetBack } from '../clock';
import { ignoreFailure, parseStored, personalShelf } from '../storage';
import { queryClient } from './client';

/** Raise the number when a reply's shape changes, and old rows are no longer read. */
const PREFIX = 'query/1/';
const SAVE_DELAY = SECOND;
/** Nothing expires by age, so this is what bounds a term of opened rosters. */
const KEPT_PER_ROUTE = 40;

interface StoredQuery {
  queryKey: QueryKey;
  queryHash: string;
  data: unknown;
  updatedAt: number;
}

const unsaved = new Set<Query>();
let timer: ReturnType<typeof setTimeout> | undefined;

async function save({ queryKey, queryHash, state }: Query) {
  const stored: StoredQuery = { queryKey, queryHash, data: state.data, updatedAt: state.dataUpdatedAt };
  await personalShelf.write({ [PREFIX + queryHash]: JSON.stringify(stored) }).catch(ignoreFailure);
}

/** Writes the queries that changed, one row each, so a full store loses only those that do not fit. */
export async function saveQueries() {
  const queries = [...unsaved];
  forgetUnsaved();
  await Promise.all(queries.map(save));
}

function forgetUnsaved() {
  clearTimeout(timer);
  timer = undefined;
  unsaved.clear();
}

const markAllStale = () => void queryClient.invalidateQueries({ refetchType: 'none' });

export function restoreQueries() {
  const newestFirst = personalShelf
    .values(PREFIX)
    .flatMap((text) => parseStored<StoredQuery>(text) ?? [])
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const seen = new Map<unknown, number>();
  for (const { queryKey, queryHash, data, updatedAt } of newestFirst) {
    const count = (seen.get(queryKey[0]) ?? 0) + 1;
    seen.set(queryKey[0], count);
    if (count <= KEPT_PER_ROUTE) queryClient.setQueryData(queryKey, data, { updatedAt });
    else personalShelf.write({ [PREFIX + queryHash]: null }).catch(ignoreFailure);
  }
  markAllStale();
}

export function clearQueries() {
  forgetUnsaved();
  queryClient.clear();
}

/** Stores each reply shortly after it arrives, unless its query has `meta: { stored: false }`. */
export function storeQueries() {
  const cache = queryClient.getQueryCache();
  const stopWatchingCache = cache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { query } = event;
    // A query that was cleared with its person's session can still finish.
    if (query.meta?.stored === false || cache.get(query.queryHash) !== query) return;
    unsaved.add(query);
    timer ??= setTimeout(saveQueries, SAVE_DELAY);
  });
  const stopWatchingFocus = focusManager.subscribe((focused) => focused || void saveQueries());
  // A reply's age is counted on the phone's clock, so it would stay fresh until that had caught up.
  const stopWatchingClock = onClockSetBack(markAllStale);
  return () => {
    stopWatchingCache();
    stopWatchingClock();
    stopWatchingFocus();
    forgetUnsaved();
  };
}
