import { expect, type Page } from '@playwright/test';
import type { Demo } from './demo';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** A student's row in manual mode. */
export const rowOf = (page: Page, { name }: { name: string }) =>
  page.getByRole('group', { name, exact: true });

export const mark = (page: Page, { name }: { name: string }, status: 'Present' | 'Absent' | 'Justified') =>
  button(page, `${status}: ${name}`).click();

export const codeOnScreen = (page: Page) => page.getByRole('img', { name: /^Attendance code/ });

export const readCode = async (page: Page) => String(await codeOnScreen(page).textContent());

/** A block of `teacher`'s, by default the merged class that is under way, as the server has it. */
export async function findBlock(demo: Demo, blockNo = 2, day = '2027-04-14') {
  const api = await demo.as('teacher');
  const blocks = await api.get(`/me/blocks?from=${day}&to=${day}`);
  const { id } = blocks.find((block: { blockNo: number }) => block.blockNo === blockNo);
  const path = `/blocks/${id}`;
  const read = () => api.get(path);
  const statuses = async (count: number) =>
    (await read()).roster
      .slice(0, count)
      .map((row: { mark?: { status: string } }) => row.mark?.status ?? null);
  return { api, path, read, statuses, students: (await read()).roster };
}

/** Waits until the app has stored the roster and the report of the teacher's three courses. */
export async function waitUntilStored(page: Page) {
  const stored = () =>
    page.evaluate(
      () => Object.keys(sessionStorage).filter((key) => /:id\/(roster|attendance)/.test(key)).length,
    );
  await expect.poll(stored).toBe(6);
}

export const queueRows = (page: Page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes('/queue/'))
      .map(([, row]) => String(row)),
  );
