import type { NewsItem } from '@university-staff/core/news';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useStaff } from '@/platform/session';
import { deviceStorage } from '@/platform/storage';

/** Several times what the feed holds, so that only items long gone from it are forgotten. */
const REMEMBERED = 1000;

type ReadIdsByStaff = Record<string, string[]>;

const useReadIds = create<ReadIdsByStaff>()(
  persist(() => ({}), { name: 'read-news', storage: createJSONStorage(() => deviceStorage) }),
);

export function markRead(staffId: string, ids: readonly string[]) {
  useReadIds.setState((read) => ({
    [staffId]: [...new Set([...ids, ...(read[staffId] ?? [])])].slice(0, REMEMBERED),
  }));
}

/** The ids among `items` that this person has not opened on this device. */
export function useUnread(items: readonly NewsItem[] = []): ReadonlySet<string> {
  const staff = useStaff();
  const read = new Set(useReadIds((byStaff) => byStaff[staff.id]));
  return new Set(items.map(({ id }) => id).filter((id) => !read.has(id)));
}
