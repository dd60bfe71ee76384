// Redraws the icon and the splash image from mark.svg. Run it with `npx tsx app/scripts/draw-icons.mts`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../../e2e/support/chromium';

const iconFile = (name: string) => fileURLToPath(new URL(`../assets/icons/${name}`, import.meta.url));
const mark = readFileSync(iconFile('mark.svg'), 'utf8');

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

async function draw(name: string, background: string, scale: number) {
  const style = `body { margin: 0; overflow: hidden; background: ${background} } svg { display: block; scale: ${scale} }`;
  await page.setContent(`<style>${style}</style>${mark}`);
  await page.screenshot({ path: iconFile(name), omitBackground: true });
}

await draw('icon.png', 'black', 1.35);
await draw('mark.png', 'transparent', 1);
await browser.close();
