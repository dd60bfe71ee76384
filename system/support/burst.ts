import { setTimeout as sleep } from 'node:timers/promises';
import { client } from '../../server/src/testing/client';
import { studentToken } from '../../server/src/testing/server';

const CONNECTIONS = 32;
const MAX_TRIES = 1200;

/** Repeats a call through outages, as a phone does, and gives its first reply below 500. */
async function persist(call, failures = new Set()) {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const reply = await call().catch(() => undefined);
    if (reply?.status < 500) return reply;
    failures.add(reply?.status ?? 'no answer');
    await sleep(50);
  }
  throw new Error('The server did not recover');
}

/** Everyone checks in until acknowledged. `fault` strikes once a third are in, while the rest are under way. */
export async function checkInBurst({ url, code, studentIds, fault }) {
  const replies = new Map();
  const failures = new Set();
  const queue = studentIds.values();
  let struck;
  async function connection() {
    for (const studentId of queue) {
      const student = client(url, studentToken(studentId));
      replies.set(studentId, await persist(() => student.post('/student/check-in', { code }), failures));
      if (replies.size >= studentIds.length / 3) struck ??= fault();
    }
  }
  await Promise.all(Array.from({ length: CONNECTIONS }, connection));
  await struck;
  return { statuses: new Set([...replies.values()].map(({ status }) => status)), failures };
}

/** Follows a live roster until it holds this many marks. */
export async function watchUntil(teacher, blockId, count) {
  for (let revision = '', polls = 0; polls < MAX_TRIES; polls++) {
    const { body } = await persist(() => teacher.get(`/blocks/${blockId}/live?revision=${revision}`));
    if (body?.marks.length === count) return body;
    revision = body?.revision ?? revision;
  }
  throw new Error('The live roster did not resume');
}
