import { useDispatch, useSelector, useStore } from 'react-redux';

import type { RootState } from './rootReducer';
import type { Session } from './sessionSlice';
import type { AppDispatch, AppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useSession(): Session | null {
  return useAppSelector((state) => state.session);
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.api.config.online);
}
