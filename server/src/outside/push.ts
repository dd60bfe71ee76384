import type { AlertCategory } from '@university-staff/core/alerts';
import { z } from 'zod';
import { callOutside } from './call';

const IDS_PER_CALL = 500;
const Delivery = z.object({ failed: z.array(z.string()) });

export interface PushMessage {
  alertId: string;
  category: AlertCategory;
  title: string;
  body: string;
  studentIds: string[];
}

/** The students' ID app. */
export function createPush(url: string, token?: string) {
  async function failedOf(message: PushMessage) {
    const answer = await callOutside('POST', url, token, message).catch(() => undefined);
    const delivery = answer?.status === 200 ? Delivery.safeParse(answer.reply).data : undefined;
    const failed = new Set(delivery?.failed ?? message.studentIds);
    return message.studentIds.filter((id) => failed.has(id));
  }

  return {
    /** Gives the students who were not reached. The calls go together, so all end within one time-out. */
    async deliver({ studentIds, ...message }: PushMessage) {
      const calls = Array.from({ length: Math.ceil(studentIds.length / IDS_PER_CALL) }, (_, call) =>
        failedOf({
          ...message,
          studentIds: studentIds.slice(call * IDS_PER_CALL, (call + 1) * IDS_PER_CALL),
        }),
      );
      return (await Promise.all(calls)).flat();
    },
  };
}

export type Push = ReturnType<typeof createPush>;
