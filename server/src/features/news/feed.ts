import { incompleteAt } from '@university-staff/core/attendance';
import type { Staff } from '@university-staff/core/auth';
import { toInstant } from '@university-staff/core/calendar';
import type { ParsedInput } from '@university-staff/core/contract';
import { isOlder, newestFirst, type NewsItem, type newsRoutes } from '@university-staff/core/news';
import type { News } from '../../generated/prisma/client';
import type { Context } from '../../platform/context';
import { incompleteBlocks } from '../attendance';

export const toNewsItem = ({ id, title, body, sourcePortal, validated, publishedAt }: News): NewsItem => ({
  id,
  kind: 'news',
  title,
  body,
  sourcePortal,
  validated,
  blockId: null,
  publishedAt: publishedAt.toISOString(),
});

/** Derived on each read, so that a block has exactly one alert for as long as it is incomplete. */
async function attendanceAlerts({ db, clock, settings }: Context, staffId: string) {
  const now = clock.now();
  const blocks = await incompleteBlocks(db.sql, staffId, now);
  return blocks.map((block): NewsItem => {
    const { courseName, date, start, end, room } = block;
    return {
      id: `attendance-${block.id}`,
      kind: 'attendance_alert',
      title: `Incomplete attendance: ${courseName}`,
      body: `Attendance for the block of ${date}, ${start} to ${end}, was not closed.`,
      sourcePortal: settings.universityName,
      validated: true,
      blockId: block.id,
      publishedAt: toInstant(incompleteAt(block) ?? now),
      block: { courseName, date, start, end, room },
    };
  });
}

type Page = ParsedInput<typeof newsRoutes.feed>['query'];

async function publishedNews({ db, clock }: Context, { before, beforeId = '', limit }: Page) {
  const older = before && {
    OR: [{ publishedAt: { lt: before } }, { publishedAt: before, id: { lt: beforeId } }],
  };
  const news = await db.prisma.news.findMany({
    where: { validated: true, publishedAt: { lte: toInstant(clock.now()) }, ...older },
    orderBy: [{ publishedAt: 'desc' }, { id: 'desc' }],
    take: limit,
  });
  return news.map(toNewsItem);
}

export async function readFeed(context: Context, staff: Staff, page: Page) {
  const { kind, before, beforeId = '', limit } = page;
  const [news, alerts] = await Promise.all([
    kind === 'attendance_alert' ? [] : publishedNews(context, page),
    kind === 'news' || staff.role !== 'academic' ? [] : attendanceAlerts(context, staff.id),
  ]);
  return [...alerts, ...news]
    .filter((item) => !before || isOlder(item, { publishedAt: before, id: beforeId }))
    .sort(newestFirst)
    .slice(0, limit);
}
