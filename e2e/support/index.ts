import { cp } from 'node:fs/promises';
import { test as base, expect, type Page } from '@playwright/test';
import { scratchFolder } from '../../server/src/testing/processes';
import { launchDemo, PASSWORD, type Demo } from './demo';

export { expect };
export { PASSWORD, START, type Demo } from './demo';

const ALWAYS_ALLOWED = [
  // Chromium asks for this icon by itself, on any page that names none.
  /\/favicon\.ico$/,
  // The contract answers 404 for a menu that is not published yet, and the app fetches menus ahead.
  /status of 404.*\/menus\?/,
];

interface Fixtures {
  /** More flags for the demo, as in `test.use({ demoFlags: '--push-url …' })`. */
  demoFlags: string;
  /** This test's own demo, with the sample university. The page's relative addresses lead to it. */
  demo: Demo;
  /** Allows browser errors that match. Any other fails the test. */
  allowError(pattern: RegExp): void;
  /** Cuts or restores the browser's connection. */
  setOffline(isOffline: boolean): Promise<void>;
}

export const test = base.extend<Fixtures>({
  demoFlags: ['', { option: true }],

  demo: [
    async ({ demoFlags }, use, testInfo) => {
      const folder = scratchFolder('demo');
      await cp(String(process.env.E2E_SAMPLE_FOLDER), folder.path, { recursive: true });
      const demo = await launchDemo(folder.path, demoFlags.split(' ').filter(Boolean));
      await use(demo);
      await demo.stop('SIGKILL');
      folder.remove();
      if (testInfo.status !== 'passed') await testInfo.attach('server', { body: demo.output() });
    },
    { timeout: 120_000 },
  ],

  baseURL: ({ demo }, use) => use(demo.url),

  allowError: [
    async ({ context }, use) => {
      const errors: string[] = [];
      const allowed = [...ALWAYS_ALLOWED];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      await use((pattern) => void allowed.push(pattern));
      const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
      expect(unexpected, 'errors in the browser').toEqual([]);
    },
    { auto: true },
  ],

  setOffline: ({ context, allowError }, use) =>
    use((isOffline) => {
      allowError(/net::ERR_(INTERNET_DISCONNECTED|NETWORK_CHANGED)/);
      return context.setOffline(isOffline);
    }),
});

/** Fills in and sends the sign-in form that the page shows. */
export async function submitSignIn(page: Page, username: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: /username/i }).fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens the app, signs in through its form, and waits until the form has gone. */
export async function signIn(page: Page, username = 'teacher') {
  await page.goto('/app/');
  await submitSignIn(page, username);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}
