import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { sessionExpired } from '@/services/core/events';

import { signedOut } from './sessionSlice';

/** A write that was sent and has no answer yet. It outlives its form and a restart of the app. */
export interface OpenWrite {
  idempotencyKey: string;
  /** The user and center that sent it, as `selectCacheScope` identifies them. */
  scope: string | null;
  timestamp: number;
  /** False once its request has ended without an answer. */
  isPending: boolean;
}

function omitWrite(writes: OpenWrite[], idempotencyKey: string): OpenWrite[] {
  return writes.filter((write) => write.idempotencyKey !== idempotencyKey);
}

export const writesSlice = createSlice({
  name: 'writes',
  initialState: [] as OpenWrite[],
  reducers: {
    writesRestored: (_writes, { payload }: PayloadAction<OpenWrite[]>) =>
      payload.map((write) => ({ ...write, isPending: false })),
    writeSent: (writes, { payload }: PayloadAction<Omit<OpenWrite, 'isPending'>>) => [
      ...omitWrite(writes, payload.idempotencyKey),
      { ...payload, isPending: true },
    ],
    writeLeftUnanswered(writes, { payload: idempotencyKey }: PayloadAction<string>) {
      const write = writes.find((candidate) => candidate.idempotencyKey === idempotencyKey);
      if (write) write.isPending = false;
    },
    writeResolved: (writes, { payload }: PayloadAction<string>) => omitWrite(writes, payload),
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => []),
});

export const { writesRestored, writeSent, writeLeftUnanswered, writeResolved } =
  writesSlice.actions;
