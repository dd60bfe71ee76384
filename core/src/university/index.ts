import { z } from 'zod';
import { Day, Instant, route, Time } from '../contract';

export const BlockNo = z.int().min(1).max(9);

const BlockTime = z.object({ blockNo: BlockNo, start: Time, end: Time }).meta({ id: 'BlockTime' });

export const University = z
  .object({
    name: z.string(),
    demo: z.boolean(),
    timeZone: z.string(),
    utcOffsets: z.array(z.object({ from: Instant, minutes: z.int() })),
    minimumAttendance: z.number(),
    blockTimes: z.array(BlockTime),
  })
  .meta({ id: 'University' });
export type University = z.infer<typeof University>;

const Holiday = z.object({ date: Day, localName: z.string() }).meta({ id: 'Holiday' });

export const universityRoutes = {
  health: route({
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Answers once the server is ready',
    reply: z.object({ status: z.literal('ok') }),
  }),
  university: route({
    method: 'get',
    path: '/university',
    access: 'public',
    summary: "The university's name, clock and block times",
    reply: University,
  }),
  holidays: route({
    method: 'get',
    path: '/holidays',
    access: 'staff',
    summary: 'Holidays, in date order',
    query: z.object({ from: Day.optional(), to: Day.optional() }),
    reply: z.array(Holiday),
  }),
};
