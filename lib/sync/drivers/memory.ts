import type { PauseCause } from '@/lib/store/sync-slice';
import { SyncPaused, type CloudDriver } from '../driver';

export interface MemoryDriver extends CloudDriver {
  files: Map<string, Uint8Array>;
  /** Every call first waits for this. */
  delay?: () => Promise<void>;
  /** Calls are refused for this cause. A full cloud refuses only new files. */
  refusal?: PauseCause;
  /** This many of the next calls fail as unreachable. */
  failures: number;
}

/** The stand-in cloud. Drivers made on the same map are phones on the same account. */
export function createMemoryDriver(files = new Map<string, Uint8Array>()): MemoryDriver {
  async function admit(creating = false) {
    await driver.delay?.();
    if (driver.failures > 0) {
      driver.failures -= 1;
      throw new SyncPaused('unreachable');
    }
    if (driver.refusal && (creating || driver.refusal !== 'full')) throw new SyncPaused(driver.refusal);
  }

  const driver: MemoryDriver = {
    files,
    failures: 0,
    list: () => admit().then(() => [...driver.files.keys()]),
    read: (name) => admit().then(() => driver.files.get(name)?.slice()),
    create: (name, bytes) => admit(true).then(() => void driver.files.set(name, bytes.slice())),
    remove: (name) => admit().then(() => void driver.files.delete(name)),
  };
  return driver;
}
