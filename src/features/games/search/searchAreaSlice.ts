import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SearchOrigin } from '@/features/map';
import { registerSlice } from '@/state';

import { DEFAULT_RADIUS_KM } from './gameFilters';

export type SearchArea = { origin: SearchOrigin; radiusKm: number };

type SearchAreaState = {
  radiusKm: number;
  /** The last area whose games are in the cache. It stands in for the current one offline. */
  loadedArea: SearchArea | null;
};

const initialState: SearchAreaState = { radiusKm: DEFAULT_RADIUS_KM, loadedArea: null };

const searchAreaSlice = createSlice({
  name: 'gameSearchArea',
  initialState,
  reducers: {
    radiusChanged(state, action: PayloadAction<number>) {
      state.radiusKm = action.payload;
    },
    areaLoaded(state, action: PayloadAction<SearchArea>) {
      state.loadedArea = action.payload;
    },
  },
});

export const { radiusChanged, areaLoaded } = searchAreaSlice.actions;

export const selectSearchArea = registerSlice(searchAreaSlice, {
  scope: 'session',
  persistence: { version: 1 },
});
