import { useAdapters } from '@/adapters';
import { useGetServerConfigQuery } from '@/shared/api/generated';
import { useAppDispatch, useAppSelector } from '@/state';

import { permissionRead, promptShown, selectPush } from '../pushSlice';

export function usePushPermission() {
  const dispatch = useAppDispatch();
  const { push, crashReporter } = useAdapters();
  const { data: config } = useGetServerConfigQuery();
  const { permissionStatus, prompt } = useAppSelector(selectPush);

  async function readPermission() {
    dispatch(permissionRead(await push.getPermissionStatus()));
  }

  async function requestPermission() {
    dispatch(promptShown());
    await push.requestPermission();
    await readPermission();
  }

  return {
    /** Undefined until the server has said whether it sends push. */
    isSupported: push.isAvailable && config?.isPushEnabled,
    permissionStatus,
    isPromptDue: prompt === 'due',
    readPermission: () => readPermission().catch(crashReporter.recordError),
    requestPermission: () => requestPermission().catch(crashReporter.recordError),
  };
}
