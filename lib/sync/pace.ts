import { breathe } from '@/lib/platform/idle';

const STEPS_AT_ONCE = 500;

/** Returns a function to tell the work done so far. Now and then it waits a turn, so that taps get through. */
export function createPace() {
  let steps = 0;
  return (done = 1): Promise<void> | undefined => {
    steps += done;
    if (steps < STEPS_AT_ONCE) return undefined;
    steps = 0;
    return breathe();
  };
}
