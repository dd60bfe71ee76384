const VISIBLE_FOR = 3500;

// Screen readers announce only what is added to a live region that is already in the page.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'status');
region.style.cssText =
  'position:fixed;inset:auto 20px 148px;z-index:10000;display:flex;justify-content:center;pointer-events:none';

export function toast(message: string) {
  const bubble = document.createElement('div');
  bubble.textContent = message;
  bubble.style.cssText =
    'max-width:360px;padding:12px 16px;border-radius:14px;background:black;color:white;outline:1px solid white;font:14px/20px Inter_600SemiBold,sans-serif';
  region.replaceChildren(bubble);
  setTimeout(() => bubble.remove(), VISIBLE_FOR);
}
