// What a keyboard needs in a browser, and neither React Navigation nor react-native-web gives it.
import type { NavigationState } from '@react-navigation/native';

const DRAWER_ENTRY = 'nav button';
const CHOICE = '[role=tab], [role=radio], [role=checkbox]';
const STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

let lastFocused: HTMLElement | undefined;
/** What had the focus when each pushed screen, or the drawer, was opened. */
const openers: (HTMLElement | undefined)[] = [];

const all = (selector: string, within: ParentNode | null = document) => [
  ...(within?.querySelectorAll<HTMLElement>(selector) ?? []),
];

const isOnScreen = (element?: Element | null) =>
  element && element !== document.body && !element.closest('[inert]') && element.getClientRects().length > 0;

/** Gives a focus that has left the screen to `preferred`, or else to the title, which a screen reader then says. */
function rescueFocus(preferred?: HTMLElement) {
  if (isOnScreen(document.activeElement)) return;
  const target = [preferred, ...all('h1'), ...all(DRAWER_ENTRY)].find(isOnScreen);
  if (!target) return;
  if (target.tagName === 'H1') {
    target.tabIndex = -1;
    target.style.outline = 'none';
  }
  target.focus({ preventScroll: true });
}

/** Moves the focus into a screen that opens, and back to its opener when it closes. */
export function moveFocusWith(state: NavigationState | undefined) {
  const isDrawerOpen = all(DRAWER_ENTRY).some(isOnScreen);
  const depth = (state?.index ?? 0) + Number(isDrawerOpen);
  while (openers.length < depth) openers.push(lastFocused);
  const [opener] = openers.splice(depth);
  // Measuring now would lay the page out twice in the frame of the tap.
  requestAnimationFrame(() => rescueFocus(opener));
}

/** The control that an arrow key leads to: the next choice of a group, or the same button of the next row. */
function neighbourOf(control: HTMLElement, key: string, step: number) {
  if (control.matches(CHOICE)) {
    const choices = all(CHOICE, control.closest('[role=tablist], [role=radiogroup], [role=group]'));
    return choices[choices.indexOf(control) + step];
  }
  const row = control.matches('button') && control.closest<HTMLElement>('[role=group]');
  if (!row) return undefined;
  const column = all('button', row).indexOf(control);
  if (key === 'ArrowLeft' || key === 'ArrowRight') return all('button', row)[column + step];
  const rows = all('[role=group]', row.closest('main'));
  return all('button', rows[rows.indexOf(row) + step] ?? null)[column];
}

function onKeyDown(event: KeyboardEvent) {
  const { key, target } = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.ctrlKey || event.metaKey) return;
  const step = STEPS[key];
  const neighbour = step && neighbourOf(target, key, step);
  if (neighbour) neighbour.focus();
  else if (key === ' ' && target.matches(CHOICE)) target.click();
  else return;
  event.preventDefault();
}

document.addEventListener('keydown', onKeyDown, { capture: true });
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement) lastFocused = target;
});

// A title is replaced when its screen has loaded, and a sheet's opener may be gone when the sheet closes.
new MutationObserver(() => {
  if (lastFocused?.isConnected === false && lastFocused.closest('h1, [aria-modal]'))
    requestAnimationFrame(() => rescueFocus());
}).observe(document.body, { childList: true, subtree: true });
