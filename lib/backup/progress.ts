import type { OnProgress } from '@/lib/platform/backup-types';

/** Reports one step's progress as its share of the whole. */
export function share(onProgress: OnProgress, from: number, to: number): OnProgress {
  return (fraction) => onProgress(from + (to - from) * fraction);
}
