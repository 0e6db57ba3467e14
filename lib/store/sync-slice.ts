import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PauseCause =
  'unreachable' | 'busy' | 'signedOut' | 'full' | 'refused' | 'outdated' | 'account' | 'device' | 'unconfigured';

export interface Progress {
  done: number;
  total: number;
}

export interface SyncState {
  enabled: boolean;
  lastSyncAt?: string;
  pause?: PauseCause;
  /** Photos have their own queue, which can be stuck while records get through. */
  photoPause?: PauseCause;
  /** Downloads under way. */
  records?: Progress;
  photos?: Progress;
  /** Record files that failed their check in the last sync. */
  damaged: number;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { enabled: false, damaged: 0 } as SyncState,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) => void Object.assign(state, payload),
  },
});
export const { syncChanged } = syncSlice.actions;
