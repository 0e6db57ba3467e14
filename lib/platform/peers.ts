import type { Peers } from './types';

/** A phone runs one copy of the app. */
export const peers: Peers = { tell() {}, listen() {}, seen: () => false };
