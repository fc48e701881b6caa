import NetInfo from '@react-native-community/netinfo';
import type { Dispatch } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

// Only isConnected is read. The reachability probe would poll a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Feeds the phone's connection and foreground state to the store. Returns the unsubscriber. */
export function subscribeToConnectivity(dispatch: Dispatch): () => void {
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    let wasOnline = true;
    const removeConnectionListener = NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      if (isOnline !== wasOnline) dispatch(isOnline ? onOnline() : onOffline());
      wasOnline = isOnline;
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      // iOS reports no connection change that happened in the background.
      if (status === 'active') void NetInfo.refresh();
      dispatch(status === 'active' ? onFocus() : onFocusLost());
    });
    return () => {
      removeConnectionListener();
      appStateSubscription.remove();
    };
  });
}
