import { useSyncExternalStore } from 'react';
import { BackupError } from '@/lib/backup/format';
import type { OnProgress } from '@/lib/platform/backup-types';

export interface Outcome {
  title: string;
  message: string;
  failed?: boolean;
}

export interface Job {
  busy: boolean;
  step?: { label: string; fraction: number };
  outcome?: Outcome;
}

/** Starts a labelled step, and returns its reporter. Without a label it hides the bar, while the user is asked something. */
export type BeginStep = (label?: string) => OnProgress;

// Kept outside React: the work goes on when its page is left, and only one job may use staging at a time.
let job: Job = { busy: false };
const listeners = new Set<() => void>();

function update(next: Job) {
  job = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    // An outcome that has been on screen is not shown again on the next visit.
    if (listeners.size === 0 && !job.busy) job = { busy: false };
  };
}

export const useBackupJob = () => useSyncExternalStore(subscribe, () => job);

const beginStep: BeginStep = (label) => {
  update({ busy: true, step: label ? { label, fraction: 0 } : undefined });
  return (fraction) => {
    const { step } = job;
    // One render per percent, however many photos there are.
    if (step && step.label === label && fraction - step.fraction >= 0.01)
      update({ busy: true, step: { ...step, fraction } });
  };
};

function causeOf(error: unknown): string {
  if (error instanceof BackupError) return error.message;
  const detail = error instanceof Error ? error.message || error.name : String(error);
  return `A file could not be read or written (${detail}). Check the free space and try again.`;
}

/** Runs the work unless other work is running, and shows its outcome or its fault. */
export async function runJob(failureTitle: string, work: (begin: BeginStep) => Promise<Outcome | undefined>) {
  if (job.busy) return;
  update({ busy: true });
  const outcome = await work(beginStep).catch((error: unknown) => ({
    title: failureTitle,
    message: `${causeOf(error)} Your data has not changed.`,
    failed: true,
  }));
  update({ busy: false, outcome });
}
