import type { Page } from '@playwright/test';
import { signIn } from '.';

/** Opens a screen of the drawer. */
export async function openSection(page: Page, name: string) {
  await page.getByRole('button', { name: 'More sections' }).click();
  await page.getByRole('navigation').getByRole('button', { name, exact: true }).click();
}

/** Signs in as the official, and waits until the app has fetched ahead and stored each of these texts. */
export async function signInAndStore(page: Page, ...texts: string[]) {
  await signIn(page, 'official');
  await page.waitForFunction((all) => {
    const stored = Object.values(sessionStorage).join();
    return all.every((text) => stored.includes(text));
  }, texts);
}
