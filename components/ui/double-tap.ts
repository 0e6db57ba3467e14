const WINDOW_MS = 400;
const REACH = 24;

interface Tap {
  control: string;
  /** Absent for a keyboard or a screen reader. */
  x?: number;
  y?: number;
}

let last: (Tap & { at: number }) | undefined;

/**
 * Whether a tap is the second half of a double tap. It goes by place, not only by control,
 * because the first tap may have put another page's button under the thumb.
 */
export function isSecondTap(tap: Tap): boolean {
  const at = performance.now();
  if (last && at - last.at < WINDOW_MS) {
    const near = tap.x && tap.y && last.x && last.y && Math.hypot(tap.x - last.x, tap.y - last.y) < REACH;
    if (near || tap.control === last.control) return true;
  }
  last = { ...tap, at };
  return false;
}

/** Typing between two taps shows that both were meant. */
export function forgetTap() {
  last = undefined;
}
