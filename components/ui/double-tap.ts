import type { GestureResponderEvent } from 'react-native';

const WINDOW_MS = 400;
const REACH = 24;

/** A press by a keyboard or a screen reader has no place. */
let last: { control: string; at: number; x?: number; y?: number } | undefined;

/**
 * Whether a press is the second half of a double tap. It goes by place, not only by control, because the first tap
 * may have put another page's button under the thumb. It goes by when the finger lifted, because a slow phone
 * handles the second tap late.
 */
export function isSecondTap(control: string, event?: Partial<GestureResponderEvent>): boolean {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  const at = timestamp ?? event?.timeStamp ?? performance.now();
  if (last && Math.abs(at - last.at) < WINDOW_MS) {
    const near = x && y && last.x && last.y && Math.hypot(x - last.x, y - last.y) < REACH;
    if (near || control === last.control) return true;
  }
  last = { control, at, x, y };
  return false;
}

/** Typing between two taps shows that both were meant. */
export function forgetTap() {
  last = undefined;
}
