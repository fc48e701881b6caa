import type { Socket } from 'socket.io-client';

import { baseApi } from '@/shared/api';
import type { ChallengeView, MatchUpdate, StandingsUpdate } from '@/shared/api/generated';
import type { AppStore } from '@/state';
import { emitRequest } from '@/state/socket';

import {
  accessDenied,
  selectStoredChallenge,
  snapshotReceived,
  updateReceived,
  viewReceived,
} from './challengeSlice';

/** A broadcast can be lost while the socket stays open, and no later one may reveal the gap. */
const REJOIN_INTERVAL_MS = 30_000;

function joinRoom(socket: Socket, store: AppStore, userId: string, challengeId: string) {
  async function requestSnapshot(): Promise<void> {
    const { data, error } = await emitRequest<ChallengeView>(socket, 'challenge:join', {
      challengeId,
    });
    if (data) store.dispatch(viewReceived({ userId, ...data }));
    if (error?.status === 403) store.dispatch(accessDenied({ userId, challengeId }));
  }

  function handleMatchUpdate(update: MatchUpdate): void {
    if (update.event.challengeId !== challengeId) return;
    store.dispatch(updateReceived({ userId, ...update }));
    const version = selectStoredChallenge(store.getState(), challengeId)?.snapshot.version ?? 0;
    if (version < update.version) void requestSnapshot();
  }

  function handleStandingsUpdate({ snapshot }: StandingsUpdate): void {
    store.dispatch(snapshotReceived({ userId, snapshot }));
  }

  function handleMatchEnd(): void {
    store.dispatch(baseApi.util.invalidateTags(['Player']));
  }

  socket.on('match:update', handleMatchUpdate);
  socket.on('standings:update', handleStandingsUpdate);
  socket.on('match:ended', handleMatchEnd);
  const rejoinTimer = setInterval(requestSnapshot, REJOIN_INTERVAL_MS);
  void requestSnapshot();

  return () => {
    clearInterval(rejoinTimer);
    socket.off('match:update', handleMatchUpdate);
    socket.off('standings:update', handleStandingsUpdate);
    socket.off('match:ended', handleMatchEnd);
    if (socket.connected) socket.emit('challenge:leave', { challengeId });
  };
}

const rooms = new Map<string, { watcherCount: number; leaveRoom: () => void }>();

/** Keeps the stored snapshot current until the last watcher calls the returned function. */
export function watchChallenge(
  socket: Socket,
  store: AppStore,
  userId: string,
  challengeId: string,
): () => void {
  const key = `${socket.id}:${challengeId}`;
  const room = rooms.get(key) ?? {
    watcherCount: 0,
    leaveRoom: joinRoom(socket, store, userId, challengeId),
  };
  rooms.set(key, room);
  room.watcherCount += 1;
  return () => {
    room.watcherCount -= 1;
    // Deferred, so that the next screen takes the room over from the one that it replaces.
    queueMicrotask(() => {
      if (room.watcherCount === 0 && rooms.delete(key)) room.leaveRoom();
    });
  };
}
