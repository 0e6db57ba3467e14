import type { OnProgress } from '@/lib/platform/backup-types';

/** Reports one step's progress as its share of the whole. */
export function share(onProgress: OnProgress, from: number, to: number): OnProgress {
  return (fraction) => onProgress(from + (to - from) * fraction);
}

/** Lets the screen draw and take taps in the middle of long work. */
export function breathe(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
