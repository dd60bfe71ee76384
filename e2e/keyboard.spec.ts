import { expect, PASSWORD, signIn, test } from './support';
import { button, codeOnScreen, findBlock } from './support/attendance';

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

/** Runs in the page. Whether the focus is on something that can be seen, and shows there. */
function focusShows() {
  const focused = document.activeElement ?? document.body;
  const { x, y, width, height } = focused.getBoundingClientRect();
  const isOnTop = focused.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  const isOutlined = [focused, focused.parentElement].some(
    (element) => element && /auto|solid/.test(getComputedStyle(element).outlineStyle),
  );
  return focused === document.body || (isOnTop && isOutlined) || focused.outerHTML.slice(0, 400);
}

/** Presses Tab until the target has the focus. Every stop on the way must show it. */
async function tabTo(page, target, key = 'Tab') {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 20; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press(key);
    await expect.poll(() => page.evaluate(focusShows)).toBe(true);
  }
  await expect(target).toBeFocused();
}

async function activate(page, target, key = 'Enter') {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

test('attendance is taken, closed and corrected by keyboard alone', async ({ page, demo }) => {
  const { keyboard } = page;
  const { students, statuses, read } = await findBlock(demo);
  await page.goto('/app/');
  await expect(page).toHaveTitle('Sign in · University Staff');
  await tabTo(page, page.getByRole('textbox', { name: /username/ }));
  await keyboard.type('teacher');
  await keyboard.press('Tab');
  await keyboard.type(`${PASSWORD}\n`);
  await expect(heading(page, 'Hello, Camila')).toBeFocused();

  await activate(page, button(page, 'Start code'));
  await expect(codeOnScreen(page)).toBeVisible();
  await expect(heading(page, 'Cálculo Diferencial')).toBeFocused();
  await expect(page).toHaveTitle('Cálculo Diferencial · University Staff');

  await tabTo(page, codeOnScreen(page));
  await activate(page, button(page, 'Projector view'));
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
  await keyboard.press('Escape');
  await expect(button(page, 'Projector view')).toBeFocused();

  await tabTo(page, page.getByRole('tab', { name: 'Code' }), 'Shift+Tab');
  await keyboard.press('ArrowRight');
  await keyboard.press('Space');
  await activate(page, button(page, `Present: ${students[0].name}`), 'Space');
  for (const key of ['ArrowDown', 'ArrowRight', 'Space']) await keyboard.press(key);
  await expect.poll(() => statuses(3)).toEqual(['present', 'absent', null]);

  await tabTo(page, button(page, 'Skip to actions'), 'Shift+Tab');
  await keyboard.press('Enter');
  await activate(page, button(page, 'Close attendance'));
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
  await keyboard.press('Escape');
  await expect(button(page, 'Close attendance')).toBeFocused();
  await keyboard.press('Enter');
  await activate(page, page.getByRole('dialog').getByRole('button', { name: /^Close and mark/ }));
  await expect(heading(page, 'Cálculo Diferencial')).toBeFocused();
  expect((await read()).state).toBe('closed');

  await activate(page, button(page, `Justified: ${students[1].name}`));
  await expect.poll(() => statuses(3)).toEqual(['present', 'justified', 'absent']);
});

test('the focus follows the drawer and the stack, and never reaches a covered screen', async ({ page }) => {
  const { keyboard } = page;
  const drawer = page.getByRole('dialog', { name: 'More sections' });
  const current = drawer.locator('[aria-current]');
  await signIn(page);
  await activate(page, button(page, 'More sections'));
  await expect(current).toHaveAccessibleName('Home');
  await expect(current).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(page, 'More sections')).toBeFocused();

  await activate(page, page.getByRole('tab', { name: 'Courses' }));
  await expect(page).toHaveTitle('Courses · University Staff');
  const course = button(page, /MAT120.*Cálculo Diferencial/);
  await activate(page, course);
  await expect(heading(page, 'Cálculo Diferencial')).toBeFocused();
  await tabTo(page, button(page, 'Back'), 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(course).toBeFocused();

  await activate(page, button(page, 'More sections'));
  await expect(drawer).toBeVisible();
  await expect(current).toHaveCount(0);
  await activate(page, button(drawer, 'Settings'));
  await expect(heading(page, 'Settings')).toBeFocused();
  await activate(page, button(page, 'Back'));
  await expect(heading(page, 'Courses')).toBeFocused();
});
