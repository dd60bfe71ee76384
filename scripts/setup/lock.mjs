import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const HEARTBEAT = 5000;
const ABANDONED_AFTER = 120_000;

function isHeld(folder, pid) {
  try {
    process.kill(Number(pid), 0);
    // After a restart of the machine, the id may belong to some other process.
    return Date.now() - statSync(join(folder, pid)).mtimeMs < ABANDONED_AFTER;
  } catch {
    return false;
  }
}

/**
 * Runs `work` while no other process does. This runs before any library is installed.
 * Each process leaves a claim and then looks for others, so a dead one's claim never has to be taken over.
 */
export async function exclusively(folder, work, onWait) {
  mkdirSync(folder, { recursive: true });
  const mine = String(process.pid);
  const claim = () => writeFileSync(join(folder, mine), String(Date.now()));
  const withdraw = () => rmSync(join(folder, mine), { force: true });
  for (let tries = 1; ; tries++) {
    claim();
    if (!readdirSync(folder).some((pid) => pid !== mine && isHeld(folder, pid))) break;
    withdraw();
    if (tries === 5) onWait?.();
    await sleep(100 + Math.random() * 200);
  }
  const heartbeat = setInterval(claim, HEARTBEAT);
  try {
    return await work();
  } finally {
    clearInterval(heartbeat);
    withdraw();
  }
}
