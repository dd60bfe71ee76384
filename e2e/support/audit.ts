import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { type Language, onlyIn, wordsIn } from './words';

const RAW_KEY = `\\b(${Object.keys(wordsIn('en')).join('|')})\\.[a-z]\\w+|\\{\\{|undefined|NaN`;
const FOREIGN = { es: onlyIn('en'), en: onlyIn('es') };

/** Runs in the page. */
function textFaults({ rawKey, foreign }: { rawKey: string; foreign: string[] }) {
  const faults: string[] = [];
  const isForeign = (text: string) => new RegExp(rawKey).test(text) || foreign.includes(text);
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  function splitWordIn(node: Node) {
    const range = new Range();
    return [...String(node.nodeValue).matchAll(/[\p{L}\d:]+/gu)].find(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getClientRects().length > 1;
    });
  }

  for (const element of document.body.querySelectorAll(':not(script, style, noscript, textarea)')) {
    // A toast keeps the language that it was raised in.
    if (element.closest('[aria-hidden="true"], [inert], body > [role=status]')) continue;
    if (!element.checkVisibility()) continue;
    const nodes = [...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE);
    const text = nodes.map(({ nodeValue }) => nodeValue).join('');
    for (const wording of [text, element.ariaLabel ?? ''].filter(isForeign))
      faults.push(`untranslated: ${wording}`);
    const isPreview = text.length > 60 && getComputedStyle(element).webkitLineClamp !== 'none';
    if (!text.trim() || isPreview) continue;
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
    if (isOutside && !scrollsSideways(element)) faults.push(`off the screen: ${text}`);
    const isCut =
      element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8;
    if (isCut) faults.push(`cut short: ${text}`);
    if (nodes.some(splitWordIn)) faults.push(`broken in mid-word: ${text}`);
  }
  return faults;
}

async function axeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const results = await (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] });
    return results.violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html}`);
  });
}

/** What is wrong with the screen as it stands: text that does not fit or is untranslated, and axe's violations. */
export async function faultsOf(page: Page, language: Language, { withAxe }: { withAxe: boolean }) {
  // A sheet that is still fading in would fail on contrast. A spinner never ends.
  await page.evaluate(() => {
    const ending = document.getAnimations().filter((one) => one.effect?.getTiming().iterations !== Infinity);
    return Promise.allSettled(ending.map(({ finished }) => finished)).then(() => undefined);
  });
  const faults = await page.evaluate(textFaults, { rawKey: RAW_KEY, foreign: FOREIGN[language] });
  return [...new Set(faults), ...(withAxe ? await axeViolations(page) : [])];
}
