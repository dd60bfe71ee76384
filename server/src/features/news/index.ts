import { toInstant } from '@university-staff/core/calendar';
import { newsResource, newsRoutes, type NewsRecord } from '@university-staff/core/news';
import type { News, Prisma } from '../../generated/prisma/client';
import type { Feature } from '../../platform/context';
import { handle } from '../../platform/http/endpoint';
import { AT_ONCE, createOutbox } from '../../platform/outbox';
import { resourceEndpoints } from '../admin/resource';
import { readFeed, toNewsItem } from './feed';

function toRecord(item: News): NewsRecord {
  const answer = item.validated ? 'confirmed' : 'unconfirmed';
  return { ...toNewsItem(item), sourceRef: item.sourceRef, confirmation: item.dueAt ? 'pending' : answer };
}

export const news: Feature = (context) => {
  const { db, clock, portal } = context;
  const items = db.prisma.news;

  const outbox = createOutbox(context, 'news', async (id) => {
    const item = await items.findUnique({ where: { id } });
    return item ? { columns: { validated: await portal.confirmsNews(item.sourceRef) } } : {};
  });

  function askPortal(item: News) {
    void outbox.tryNow(item.id);
    return item;
  }

  return {
    endpoints: [
      handle(newsRoutes.feed, ({ query, staff }) => readFeed(context, staff, query)),
      ...resourceEndpoints(newsResource, {
        list: (range) => items.findMany({ ...range, orderBy: [{ publishedAt: 'desc' }, { id: 'desc' }] }),
        toData: (item): Prisma.NewsCreateInput => ({
          ...item,
          publishedAt: item.publishedAt ?? toInstant(clock.now()),
          validated: false,
          dueAt: AT_ONCE,
          failures: 0,
        }),
        toRecord,
        model: {
          findUnique: (query) => items.findUnique(query),
          create: (query) => items.create(query).then(askPortal),
          update: ({ where, data }) =>
            items.update({ where, data: { ...data, version: { increment: 1 } } }).then(askPortal),
          delete: (query) => items.delete(query),
        },
      }),
    ],
    jobs: [outbox],
  };
};
