import { expect, type Page } from '@playwright/test';
import { faultsOf } from './audit';
import { scaleText } from './largeText';
import type { Language } from './words';

const SIZES = {
  small: { width: 320, height: 640, fontScale: 1 },
  phone: { width: 390, height: 844, fontScale: 1 },
  wide: { width: 1280, height: 800, fontScale: 1 },
  largeText: { width: 390, height: 844, fontScale: 2 },
};

/** Set to a folder, it has every stop audited on every display, and leaves a picture of each there. */
const PICTURES = process.env.E2E_PICTURES;

type Display = readonly [keyof typeof SIZES, Language];
const EVERY_DISPLAY = (Object.keys(SIZES) as Display[0][]).flatMap((size): Display[] => [
  [size, 'es'],
  [size, 'en'],
]);
/** Spanish is the longer language. */
const HARDEST_DISPLAYS: Display[] = [
  ['small', 'es'],
  ['largeText', 'es'],
  ['wide', 'en'],
];

/** The app follows the device's language, which it reads again whenever it comes to the front. */
function speak(language: Language) {
  Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

async function show(page: Page, [size, language]: Display) {
  const { fontScale, ...viewport } = SIZES[size];
  await page.setViewportSize(viewport);
  await page.evaluate(speak, language);
  await page.evaluate(scaleText, fontScale);
}

/** Audits what the page shows at other sizes and in both languages, and leaves it an English phone again. */
export async function inspect(page: Page, stop: string) {
  for (const display of PICTURES ? EVERY_DISPLAY : HARDEST_DISPLAYS) {
    const [size, language] = display;
    const name = `${stop}, ${size}, ${language}`;
    await show(page, display);
    // On a phone, axe takes a screen that fills the window for a dialog, and skips its rules for whole pages.
    const withAxe = Boolean(PICTURES) || size === 'wide';
    expect.soft(await faultsOf(page, language, { withAxe }), name).toEqual([]);
    if (PICTURES) await page.screenshot({ path: `${PICTURES}/${name}.png` });
  }
  await show(page, ['phone', 'en']);
}
