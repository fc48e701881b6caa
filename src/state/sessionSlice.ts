import { createSlice, isFulfilled, type PayloadAction } from '@reduxjs/toolkit';

import { tokenRejected } from '@/shared/api';

export interface Session {
  token: string;
  userId: string;
  isProfileComplete: boolean;
}

interface SessionUser {
  id: string;
  isProfileComplete: boolean;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    signedIn: (_session, { payload }: PayloadAction<{ token: string; user: SessionUser }>) => ({
      token: payload.token,
      userId: payload.user.id,
      isProfileComplete: payload.user.isProfileComplete,
    }),
    signedOut: () => null,
  },
  extraReducers: (builder) => {
    builder.addCase(tokenRejected, () => null);
    builder.addMatcher(isFulfilled, (session, action) => {
      const endpointName = (action.meta.arg as { endpointName?: string }).endpointName;
      if (session !== null && (endpointName === 'getMe' || endpointName === 'updateMe')) {
        session.isProfileComplete = (action.payload as SessionUser).isProfileComplete;
      }
    });
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
