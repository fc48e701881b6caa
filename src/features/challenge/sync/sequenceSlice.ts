/**
 * The last sequence number used for each challenge. It is not persisted, so each launch sends
 * under a new device id: a number that was sent just before a crash can never be used again.
 */
import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { ChallengeEvent } from '@/shared/api/generated';
import { registerSlice, type RootState } from '@/state';

import { eventQueued, eventsRenumbered } from './challengeSlice';

type SequencePosition = Pick<ChallengeEvent, 'deviceId' | 'sequenceNumber'>;

const sequenceSlice = createSlice({
  name: 'challengeSequences',
  initialState: {} as Record<string, SequencePosition>,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(eventQueued, (positions, { payload: { event } }) => {
      const { deviceId, sequenceNumber } = event;
      positions[event.challengeId] = { deviceId, sequenceNumber };
    });
    builder.addCase(eventsRenumbered, (positions, { payload: { event } }) => {
      delete positions[event.challengeId];
    });
  },
});

const selectPositions = registerSlice(sequenceSlice, { scope: 'session' });

export function createNextPosition(state: RootState, challengeId: string): SequencePosition {
  const position = selectPositions(state)[challengeId];
  if (!position) return { deviceId: randomUUID(), sequenceNumber: 1 };
  return { ...position, sequenceNumber: position.sequenceNumber + 1 };
}
