import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedRun } from '../services/sync/queued-run';

interface SyncSliceState {
  isOnline: boolean;
  /** An unpersisted view of the sync engine's queue, oldest first. */
  runs: QueuedRun[];
}

const initialState: SyncSliceState = { isOnline: true, runs: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    queueChanged(state, { payload }: PayloadAction<QueuedRun[]>) {
      state.runs = payload;
    },
  },
});

export const { connectivityChanged, queueChanged } = syncSlice.actions;
