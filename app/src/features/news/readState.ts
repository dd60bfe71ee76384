import type { NewsItem } from '@university-staff/core/news';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useStaff } from '@/platform/session';
import { deviceStorage } from '@/platform/storage';
import { PAGE_SIZE } from './queries';

/** Several times what can be unread, so that only items long gone from the first page are forgotten. */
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

/** The ids among `items` that this person has not opened on this device. Older pages hold nothing new. */
export function useUnread(items: readonly NewsItem[] = []): ReadonlySet<string> {
  const staff = useStaff();
  const read = new Set(useReadIds((byStaff) => byStaff[staff.id]));
  const alerts = items.filter(({ kind }) => kind === 'attendance_alert');
  const recent = [...alerts, ...items.filter(({ kind }) => kind === 'news').slice(0, PAGE_SIZE)];
  return new Set(recent.map(({ id }) => id).filter((id) => !read.has(id)));
}
