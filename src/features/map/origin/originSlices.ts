import { createAsyncThunk, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationAdapter, PermissionStatus } from '@/adapters';
import type { MapPoint } from '@/adapters/map';
import { getDistanceMeters } from '@/shared/geography';
import { registerSlice } from '@/state';

export type NamedPoint = MapPoint & { name: string };

/** A smaller move keeps the stored position, and with it the cached results around it. */
const MIN_MOVE_METERS = 200;

export const refreshDevicePosition = createAsyncThunk(
  'origin/refreshDevicePosition',
  async ({ location, shouldPrompt }: { location: LocationAdapter; shouldPrompt: boolean }) => {
    let permission = await location.getPermissionStatus();
    if (permission !== 'granted' && shouldPrompt) permission = await location.requestPermission();
    const position = permission === 'granted' ? await location.getCurrentPosition() : null;
    return { permission, position };
  },
);

const storedOriginSlice = createSlice({
  name: 'storedOrigin',
  initialState: {
    devicePosition: null as MapPoint | null,
    searchedCity: null as NamedPoint | null,
    hasPrompted: false,
  },
  reducers: {
    citySelected: (state, { payload }: PayloadAction<NamedPoint>) => {
      state.searchedCity = { name: payload.name, lat: payload.lat, lng: payload.lng };
    },
  },
  extraReducers: (builder) => {
    builder.addCase(refreshDevicePosition.pending, (state) => {
      state.hasPrompted = true;
    });
    builder.addCase(refreshDevicePosition.fulfilled, (state, { payload }) => {
      const { permission, position } = payload;
      if (permission !== 'granted') state.devicePosition = null;
      if (!position) return;
      const { devicePosition } = state;
      if (!devicePosition || getDistanceMeters(devicePosition, position) > MIN_MOVE_METERS) {
        state.devicePosition = position;
      }
    });
  },
});

export const { citySelected } = storedOriginSlice.actions;

/** Not stored: after a restart the device's position comes first again. */
const originStatusSlice = createSlice({
  name: 'originStatus',
  initialState: { permission: null as PermissionStatus | null, isCityPreferred: false },
  reducers: {
    devicePositionSelected: (state) => {
      state.isCityPreferred = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(citySelected, (state) => {
      state.isCityPreferred = true;
    });
    builder.addCase(refreshDevicePosition.fulfilled, (state, { payload }) => {
      state.permission = payload.permission;
    });
    builder.addCase(refreshDevicePosition.rejected, (state) => {
      state.permission ??= 'undetermined';
    });
  },
});

export const { devicePositionSelected } = originStatusSlice.actions;

export const selectStoredOrigin = registerSlice(storedOriginSlice, {
  scope: 'session',
  persistence: { version: 1 },
});
export const selectOriginStatus = registerSlice(originStatusSlice, { scope: 'session' });
