export { subscribeToConnectivity } from './connectivity';
export { useAppDispatch, useAppSelector, useAppStore, useIsOnline, useSession } from './hooks';
export { registerSlice, type RootState } from './rootReducer';
export { signedIn, signedOut, type Session } from './sessionSlice';
export { createStore, restoreStore, type AppDispatch, type AppStore } from './store';
