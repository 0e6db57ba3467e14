import { SyncPaused } from '@/lib/sync/driver';
import { createMemoryDriver } from '@/lib/sync/drivers/memory';

const CAUSES = ['unreachable', 'busy', 'signedOut', 'full', 'refused'];

/** One account that misbehaves until `calm` is set. */
export function createRoughCloud({ chance, below, pick }) {
  const files = new Map();
  const cloud = { files, calm: false, driver };
  const rough = (probability) => !cloud.calm && chance(probability);
  const spoil = (bytes) =>
    chance(0.5) ? bytes.slice(0, below(bytes.length)) : bytes.map((byte, at) => (at === 0 ? byte ^ 1 : byte));

  /** A phone's view of it. Calls take a varying number of turns, so that phones and edits interleave. */
  function driver() {
    const memory = createMemoryDriver(files);
    const arrived = new Set();
    memory.delay = async () => {
      for (let turns = below(12); turns > 0; turns--) await null;
      memory.refusal = rough(0.06) ? pick(CAUSES) : undefined;
    };
    return {
      remove: memory.remove,
      async list() {
        const names = await memory.list();
        for (const name of names) if (!rough(0.4)) arrived.add(name);
        return names.filter((name) => arrived.has(name));
      },
      async read(name) {
        const bytes = await memory.read(name);
        if (!bytes || rough(0.15)) return undefined;
        return rough(0.08) ? spoil(bytes) : bytes;
      },
      async create(name, bytes) {
        await memory.create(name, rough(0.05) ? spoil(bytes) : bytes);
        if (rough(0.1)) throw new SyncPaused('unreachable');
        if (!rough(0.2)) arrived.add(name);
      },
    };
  }
  return cloud;
}
