import { BackHandler, TextInput } from 'react-native';

const MAX_APP_WIDTH = 430;
const MAX_CLICK_DISTANCE = 10;

const PHONE_CSS = `
  html { background: #64748B }
  body { max-width: ${MAX_APP_WIDTH}px; margin: 0 auto; user-select: none }
  #root { overflow: hidden }
  textarea { field-sizing: content }
`;

/** react-native-web takes its window dimensions from `visualViewport`. */
function limitWindowWidth(viewport: VisualViewport): void {
  Object.defineProperty(viewport, 'width', {
    get: () => document.body.clientWidth / viewport.scale,
  });
  viewport.dispatchEvent(new Event('resize'));
}

/** A browser sends a click after a swipe, and after a long press that opened another screen. */
function ignoreClicksAfterGestures(): void {
  let pointerDown: PointerEvent | undefined;

  function filterClick(click: MouseEvent) {
    const isKeyboardClick = click.detail === 0;
    if (!pointerDown || isKeyboardClick) return;
    const { x, y, target } = pointerDown;
    const hasMoved = Math.hypot(click.x - x, click.y - y) > MAX_CLICK_DISTANCE;
    const isTargetHidden = target instanceof Element && !target.checkVisibility();
    if (hasMoved || isTargetHidden) click.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (pointerDown = event), { capture: true });
  window.addEventListener('click', filterClick, { capture: true });
}

/** Escape stands in for the Android Back button in sheets and in the photo camera. */
function bindEscapeToBack(): void {
  const listeners = new Set<() => void>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  window.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') [...listeners].at(-1)?.();
  });
}

/** Removes the differences between react-native-web and a phone that the app would expose. */
export function emulatePhone(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_CSS}</style>`);
  if (window.visualViewport) limitWindowWidth(window.visualViewport);
  ignoreClicksAfterGestures();
  bindEscapeToBack();
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
}
