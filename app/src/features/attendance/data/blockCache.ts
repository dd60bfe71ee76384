import { queryOptions } from '@tanstack/react-query';
import {
  attendanceRoutes,
  countMarks,
  type Block,
  type BlockDetail,
} from '@university-staff/core/attendance';
import { blocksQuery, refreshTeaching } from '@/features/courses/queries';
import { call } from '@/platform/api';
import { serverNow, wallClock } from '@/platform/clock';
import { queryClient } from '@/platform/queries';
import { withDetail, type CachedBlock } from './revisions';

export const blockQuery = (id: string) =>
  queryOptions({
    queryKey: [attendanceRoutes.block.path, id],
    queryFn: () => readBlock(id, () => call(attendanceRoutes.block, { params: { id } })),
    staleTime: 0,
  });

export const cachedBlock = (id: string): CachedBlock | undefined =>
  queryClient.getQueryData(blockQuery(id).queryKey);

/** The server sends only a live code. Keeping the one that ran out lets the screen say so. */
function codeToShow(cached: CachedBlock | undefined, { code, state }: CachedBlock) {
  const hasRunOut = state === 'open' && cached?.code && Date.parse(cached.code.expiresAt) <= serverNow();
  return code ?? (hasRunOut ? cached.code : null);
}

/**
 * The block after a reply. One that overlapped no other is the newest whatever its counter says,
 * which lets a phone follow a server that was restored from a backup.
 */
export function afterReply(detail: BlockDetail, cachedWhenAsked: CachedBlock | undefined): CachedBlock {
  const cached = cachedBlock(detail.id);
  const next = withDetail(cached === cachedWhenAsked ? undefined : cached, detail);
  return { ...next, code: codeToShow(cached, next) };
}

async function readBlock(id: string, request: () => Promise<BlockDetail>): Promise<CachedBlock> {
  const cachedWhenAsked = cachedBlock(id);
  return afterReply(await request(), cachedWhenAsked);
}

/** Brings the lists, the rates and the alerts up to date with a block: its own row at once, the rest by asking. */
export function publishBlock(id: string) {
  const cached = cachedBlock(id);
  if (!cached) return;
  const change = { state: cached.state, counts: countMarks(cached.roster) };
  const lists = queryClient.getQueryCache().findAll({ queryKey: [attendanceRoutes.myBlocks.path] });
  for (const { queryKey, state } of lists) {
    queryClient.setQueryData<Block[]>(
      queryKey,
      (blocks) => blocks?.map((block) => (block.id === id ? { ...block, ...change } : block)),
      { updatedAt: state.dataUpdatedAt },
    );
  }
  void refreshTeaching();
}

export function storeBlock(block: CachedBlock) {
  const previous = cachedBlock(block.id);
  queryClient.setQueryData(blockQuery(block.id).queryKey, block);
  if (previous?.state !== block.state) publishBlock(block.id);
}

/** Runs a request that answers with the whole block, and caches its reply. */
export async function updateBlock(id: string, request: () => Promise<BlockDetail>) {
  storeBlock(await readBlock(id, request));
}

export const reloadBlock = (id: string) =>
  updateBlock(id, () => call(attendanceRoutes.block, { params: { id } }));

/** Today's blocks that are under way or were seen before. Any other can be built from its course's roster. */
export async function prefetch() {
  const today = wallClock(serverNow()).date;
  const blocks = await queryClient.fetchQuery(blocksQuery());
  const wanted = blocks.filter(
    ({ id, date, state }) => date === today && (state === 'open' || cachedBlock(id)),
  );
  await Promise.all(wanted.map(({ id }) => queryClient.prefetchQuery(blockQuery(id))));
}
