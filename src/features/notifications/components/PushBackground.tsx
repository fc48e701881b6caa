import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters';
import { baseApi } from '@/shared/api';
import { useAppDispatch } from '@/state';

import {
  NOTIFIED_TAGS,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationReadMutation,
} from '../api';
import { useOpenNotification, type NotificationLink } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';

/** Keeps the bell current on a phone that gets no push. */
const UNREAD_POLLING_INTERVAL_MS = 60_000;

export function PushBackground() {
  const dispatch = useAppDispatch();
  const { push } = useAdapters();
  const openNotification = useOpenNotification();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  usePushRegistration();
  useGetUnreadNotificationCountQuery(undefined, {
    pollingInterval: UNREAD_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  const refreshNotifiedData = useEffectEvent(() =>
    dispatch(baseApi.util.invalidateTags(NOTIFIED_TAGS)),
  );
  const handleTap = useEffectEvent((link: Partial<NotificationLink>) => {
    refreshNotifiedData();
    openNotification(link);
    if (link.id) void markNotificationRead({ notificationId: link.id });
  });

  useEffect(() => push.addTapListener((data) => handleTap(data)), [push]);
  useEffect(() => push.addReceiveListener(() => refreshNotifiedData()), [push]);

  return null;
}
