import type { Page } from '@playwright/test';

// A browser has no setting like a phone's text size, so this file plays one.

/** react-native-web always reports a `fontScale` of 1. Call this before the app loads. */
export const allowLargeText = (page: Page) =>
  page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:window.fontScale??1,');
    await route.fulfill({ response, body });
  });

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Scales each text as a phone would, up to the limit that its props give. */
export async function scaleText(fontScale: number) {
  Object.assign(window, { fontScale });
  visualViewport?.dispatchEvent(new Event('resize'));
  await new Promise(requestAnimationFrame);

  function limitOf(element: Element) {
    const own: Fiber | undefined = Object.entries(element).find(([key]) => key.includes('reactFiber'))?.[1];
    for (let fiber = own?.return; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return fontScale;
  }

  // An animation overrides a style without rewriting what React put there.
  for (const animation of document.getAnimations()) if (animation.id === 'largeText') animation.cancel();
  if (fontScale === 1) return;
  const texts = [...document.querySelectorAll('[dir=auto]')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, limitOf(element));
    const scaled = (size: string) => (size === 'normal' ? size : `${parseFloat(size) * scale}px`);
    return { element, style: { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) } };
  });
  for (const { element, style } of texts) element.animate([style], { id: 'largeText', fill: 'forwards' });
}
