import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '@/adapters';
import { api } from '@/shared/api/generated';
import { registerSlice } from '@/state';

interface PushState {
  permissionStatus: PermissionStatus | null;
  /** The app opens the system prompt by itself once per phone. */
  prompt: 'notNeeded' | 'due' | 'shown';
}

/** After these, the user has something to be notified about. */
const isNotifiableAction = isAnyOf(
  api.endpoints.joinTimeslot.matchFulfilled,
  api.endpoints.createTimeslot.matchFulfilled,
  api.endpoints.createSeries.matchFulfilled,
  api.endpoints.createVenue.matchFulfilled,
  api.endpoints.claimVenue.matchFulfilled,
  api.endpoints.requestPayoutAccount.matchFulfilled,
  api.endpoints.followVenue.matchFulfilled,
);

function schedulePrompt(state: PushState): void {
  if (state.prompt === 'notNeeded') state.prompt = 'due';
}

const pushSlice = createSlice({
  name: 'push',
  initialState: { permissionStatus: null, prompt: 'notNeeded' } as PushState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<PermissionStatus>) {
      state.permissionStatus = payload;
    },
    promptShown(state) {
      state.prompt = 'shown';
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isNotifiableAction, schedulePrompt);
    // Not at the start of checkout, where the prompt would cover the card form.
    builder.addMatcher(api.endpoints.getPayment.matchFulfilled, (state, { payload }) => {
      if (payload.status === 'settled') schedulePrompt(state);
    });
  },
});

export const { permissionRead, promptShown } = pushSlice.actions;
export const selectPush = registerSlice(pushSlice, {
  scope: 'device',
  persistence: { version: 1 },
});
