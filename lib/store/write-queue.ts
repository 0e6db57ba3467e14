import type { Disk } from '@/lib/platform/types';

/** A write, or without a value, a removal. */
export interface Step {
  key: string;
  value?: string;
}

export function perform(disk: Disk, { key, value }: Step): Promise<void> {
  return value === undefined ? disk.remove([key]) : disk.write(key, value);
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 5000;

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Writes at once and in order. A step that fails stays first in line and is retried until it works. */
export function createWriteQueue(disk: Disk, reportFailing: (failing: boolean) => void) {
  const steps: Step[] = [];
  let running: Promise<void> | undefined;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function drain() {
    try {
      for (let step = steps[0]; step; step = steps[0]) {
        await perform(disk, step);
        steps.shift();
      }
      if (failures > 0) reportFailing(false);
      failures = 0;
    } catch (error) {
      retryTimer = setTimeout(start, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
      reportFailing(true);
      throw error;
    } finally {
      running = undefined;
    }
  }

  /** Resolves once everything queued is stored, and rejects if a write fails on the way. */
  function settle(): Promise<void> {
    clearTimeout(retryTimer);
    if (steps.length > 0) running ??= drain();
    return running ?? Promise.resolve();
  }

  /** The failure is already reported, and the retry already set. */
  function start() {
    settle().catch(() => {});
  }

  return {
    settle,
    retry: start,
    add(added: readonly Step[]) {
      for (const step of added) {
        // Keystrokes rewrite one draft. Only the last waiting version needs writing.
        if (steps.length > 1 && steps.at(-1)?.key === step.key) steps.pop();
        steps.push(step);
      }
      start();
    },
  };
}
