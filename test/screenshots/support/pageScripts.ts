// These functions run in the page, so they use nothing from this module's scope.

declare global {
  interface Window {
    areTimeoutsSuspended?: boolean;
    clockOffsetMs: number;
  }
}

/** Adds `window.clockOffsetMs` to `Date.now()`, and leaves the timers alone. */
export function installClockOffset(): void {
  const { now } = Date;
  window.clockOffsetMs = 0;
  Date.now = () => now() + window.clockOffsetMs;
}

/** Lets a capture keep a short-lived state, such as a toast or a pending request, on the screen. */
export function installTimeoutSuspension(): void {
  const MIN_SUSPENDED_DELAY_MS = 1500;
  const { setTimeout, setInterval, clearInterval } = window;
  const setSuspendableTimeout = (
    callback: () => void,
    delayMs = 0,
    ...args: []
  ) => {
    if (delayMs < MIN_SUSPENDED_DELAY_MS)
      return setTimeout(callback, delayMs, ...args);
    // clearTimeout also cancels an interval.
    const timerId = setInterval(() => {
      if (window.areTimeoutsSuspended) return;
      clearInterval(timerId);
      callback(...args);
    }, delayMs);
    return timerId;
  };
  Object.assign(window, { setTimeout: setSuspendableTimeout });
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
}

/**
 * Resizes text as the phone's text size setting does. React Native Web drops the props that limit scaling,
 * so they are read from each element's React fiber.
 */
export function scaleText(textScale: number): void {
  const getMaxScale = (element: Element): number => {
    const [, ownFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
      [];
    for (let fiber: Fiber | null = ownFiber; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  };

  // An animation overrides the styles without changing the inline ones that React owns.
  for (const animation of document.getAnimations()) {
    if (animation.id === 'textScale') animation.cancel();
  }
  if (textScale === 1) return;
  const texts = [
    ...document.querySelectorAll('[dir=auto], [dir=auto] span, select'),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(textScale, getMaxScale(element));
    element.animate(
      {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight:
          lineHeight === 'normal'
            ? lineHeight
            : `calc(${lineHeight} * ${scale})`,
      },
      { id: 'textScale', fill: 'forwards' },
    );
  }
}

/** Describes each visible control that has no label, no role, or a touch target under `minTargetSize` points. */
export function findControlFaults(minTargetSize: number): string[] {
  const selector =
    '[tabindex="0"], button, input, select, textarea, [role=button], [role=tab]';
  return (
    [...document.querySelectorAll<HTMLElement>(selector)]
      .filter(
        (control) =>
          control.checkVisibility() &&
          !control.closest('[aria-hidden=true], .panel, .panel-toggle'),
      )
      // The map's canvas and the focus traps of a dialog belong to the preview.
      .filter(
        (control) =>
          !control.matches('canvas, [role=none], [role=presentation]'),
      )
      .flatMap((control) => {
        const label =
          control.ariaLabel ?? control.innerText.replace(/[^\p{L}\d ]/gu, '');
        const size = Math.min(control.offsetWidth, control.offsetHeight);
        if (!label) return `No label: ${control.outerHTML.slice(0, 200)}`;
        if (!control.role && control.matches('div')) return `No role: ${label}`;
        return size < minTargetSize ? `${size}-point target: ${label}` : [];
      })
  );
}

/** Describes each visible word that is split across lines, clipped at the side, or off screen. Names may end in an ellipsis. */
export function findTextFaults(): string[] {
  const WORD_PATTERN = /[\p{L}\d]+/gu;
  const TOLERANCE = 1;

  /** The horizontal range in which `element` is drawn, or null if it may overflow on purpose. */
  function getClipRange(element: Element): [number, number] | null {
    let [left, right] = [0, window.innerWidth];
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, textOverflow, fontVariantNumeric } =
        getComputedStyle(box);
      const isTruncatedName =
        textOverflow === 'ellipsis' &&
        fontVariantNumeric === 'normal' &&
        !box.closest('[role=tab]');
      const isCarousel =
        overflowX === 'auto' && getComputedStyle(box).overflowY === 'hidden';
      if (isTruncatedName || isCarousel) return null;
      if (overflowX === 'visible') continue;
      const bounds = box.getBoundingClientRect();
      [left, right] = [
        Math.max(left, bounds.left),
        Math.min(right, bounds.right),
      ];
    }
    return [left, right];
  }

  return [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
    .filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest(
          '[aria-hidden=true], .panel, .maplibregl-marker, textarea',
        ),
    )
    .flatMap((element) => {
      const clipRange = getClipRange(element);
      const textNodes = [...element.childNodes].filter(
        (node) => node instanceof Text,
      );
      return textNodes.flatMap((node) =>
        [...node.data.matchAll(WORD_PATTERN)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineCount = new Set(
            [...range.getClientRects()].map(({ top }) => top),
          ).size;
          if (lineCount > 1) return `Split "${word}" in: ${node.data}`;
          const { left, right } = range.getBoundingClientRect();
          const isClipped =
            clipRange &&
            (left < clipRange[0] - TOLERANCE ||
              right > clipRange[1] + TOLERANCE);
          return isClipped ? `Clipped "${word}" in: ${node.data}` : [];
        }),
      );
    });
}
