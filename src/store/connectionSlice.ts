import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { connectionFailed, serverResponded } from '@/services/core/events';

interface ConnectionState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
  /** When the oldest data on display was last known to be current, in epoch milliseconds. */
  dataTimestamp: number | null;
}

const initialState: ConnectionState = {
  isDeviceConnected: true,
  isServerReachable: true,
  dataTimestamp: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    deviceConnectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDeviceConnected = payload;
    },
    serverChecked(state, { payload }: PayloadAction<{ isReachable: boolean }>) {
      state.isServerReachable = payload.isReachable;
    },
    storedDataShown(state, { payload: { timestamp } }: PayloadAction<{ timestamp: number }>) {
      state.dataTimestamp = Math.min(timestamp, state.dataTimestamp ?? timestamp);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(serverResponded, (state, { payload }) => {
        state.dataTimestamp = payload.timestamp;
      })
      .addCase(connectionFailed, (state, { payload }) => {
        // One lost write waits for the health check, so that its form can retry at once.
        if (payload.isRead) state.isServerReachable = false;
      }),
  selectors: {
    selectIsOnline: (state) => state.isDeviceConnected && state.isServerReachable,
  },
});

export const { deviceConnectionChanged, serverChecked, storedDataShown } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
