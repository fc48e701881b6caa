import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { tokenRejected } from '@/shared/api';
import { api, type Me } from '@/shared/api/generated';

export interface Session {
  token: string;
  userId: string;
  isProfileComplete: boolean;
}

type SessionUser = Pick<Me, 'id' | 'isProfileComplete'>;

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
    builder.addMatcher(
      isAnyOf(api.endpoints.getMe.matchFulfilled, api.endpoints.updateMe.matchFulfilled),
      (session, { payload }) => {
        if (session?.userId === payload.id) session.isProfileComplete = payload.isProfileComplete;
      },
    );
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
