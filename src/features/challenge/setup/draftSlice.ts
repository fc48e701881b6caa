import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChallengePlayer } from '@/shared/api/generated';
import { registerSlice } from '@/state';

const MAX_DRAFT_COUNT = 10;

/** A challenge before kick-off. It exists only on the organizer's phone. */
export type ChallengeDraft = {
  teamCount: number;
  teamSize: number;
  matchMinutes: number;
  playoffs: boolean;
  checkedInIds: string[];
  walkIns: ChallengePlayer[];
  /** Player ids by team, starters first. Null until auto-balance has run. */
  lineups: string[][] | null;
  /** The skill spread that auto-balance reached. */
  balancedSpread: number;
};

export type DraftUpdate = { timeslotId: string; changes: Partial<ChallengeDraft> };

const draftSlice = createSlice({
  name: 'challengeDrafts',
  initialState: { drafts: [] as DraftUpdate[] },
  reducers: {
    draftUpdated(state, { payload: { timeslotId, changes } }: PayloadAction<DraftUpdate>) {
      const draft = state.drafts.find((candidate) => candidate.timeslotId === timeslotId);
      if (draft) Object.assign(draft.changes, changes);
      else state.drafts = [...state.drafts, { timeslotId, changes }].slice(-MAX_DRAFT_COUNT);
    },
  },
});

export const { draftUpdated } = draftSlice.actions;

export const selectDrafts = registerSlice(draftSlice, {
  scope: 'session',
  persistence: { version: 1 },
});
