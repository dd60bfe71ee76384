import { requiredText } from '@university-staff/core/contract';
import type { LogbookEntry } from '@university-staff/core/logbook';
import { z } from 'zod';
import { callOutside } from './call';

const Accepted = z.object({ ref: requiredText(500) });
const Rejected = z.object({ reason: requiredText(10_000) });

export type PortalEntry = Omit<LogbookEntry, 'syncState' | 'syncError' | 'firstSyncedAt'>;

/** The academic portal. Its methods throw on any answer outside the protocol, which means "try again". */
export function createPortal(url: string, token?: string) {
  const addressOf = (kind: string, id: string) =>
    `${url.replace(/\/$/, '')}/${kind}/${encodeURIComponent(id)}`;
  const unexpected = (status: number) => new Error(`The portal gave an unexpected answer (${status})`);

  return {
    async saveEntry(entry: PortalEntry) {
      const { status, reply } = await callOutside('PUT', addressOf('logbook', entry.id), token, entry);
      const verdict = { 200: Accepted, 422: Rejected }[status]?.safeParse(reply).data;
      if (!verdict) throw unexpected(status);
      return verdict;
    },

    async confirmsNews(sourceRef: string) {
      const { status } = await callOutside('GET', addressOf('news', sourceRef), token);
      if (status !== 200 && status !== 404) throw unexpected(status);
      return status === 200;
    },
  };
}

export type Portal = ReturnType<typeof createPortal>;
