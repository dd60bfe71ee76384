import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { wordsIn } from './words';

const RAW_KEY = `\\b(${Object.keys(wordsIn('en')).join('|')})\\.[a-z]\\w+|\\{\\{|undefined|NaN`;

function layoutFaults(rawKey: string) {
  const faults: string[] = [];
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  for (const element of document.body.querySelectorAll(':not(script, style, noscript)')) {
    if (element.closest('[aria-hidden="true"], [inert]') || !element.checkVisibility()) continue;
    const text = [...element.childNodes].map((node) => node.nodeValue ?? '').join('');
    const wording = `${text} ${element.getAttribute('aria-label') ?? ''}`;
    if (new RegExp(rawKey).test(wording)) faults.push(`untranslated: ${wording}`);
    if (!text.trim()) continue;
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
    if (isOutside && !scrollsSideways(element)) faults.push(`off the screen: ${text}`);
    if (element.scrollWidth > element.clientWidth + 1) faults.push(`cut short: ${text}`);
  }
  return faults;
}

/** What is wrong with the screen as it stands: axe's violations, text that does not fit, and raw keys. */
export async function faultsOf(page: Page) {
  // A sheet that is still fading in would fail on contrast.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const results = await (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] });
    return results.violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html}`);
  });
  return [...violations, ...(await page.evaluate(layoutFaults, RAW_KEY))];
}
