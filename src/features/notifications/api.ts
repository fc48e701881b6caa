import { createPagedQuery, persistEndpoint, type TagType } from '@/shared/api';
import { api } from '@/shared/api/generated';

const UNREAD_COUNT_TAG = { type: 'Notification', id: 'unreadCount' } as const;

/** The data that the event behind a notification may have changed. */
export const NOTIFIED_TAGS: TagType[] = [
  'Notification',
  'Timeslot',
  'TimeslotList',
  'Series',
  'Chat',
  'Venue',
  'Payment',
  'PayoutAccount',
  'ManagerDashboard',
];

export const {
  useGetNotificationSettingsQuery,
  useGetUnreadNotificationCountQuery,
  useMarkInboxReadMutation,
  useMarkNotificationReadMutation,
  useUpdateNotificationSettingsMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getUnreadNotificationCount: { providesTags: [UNREAD_COUNT_TAG] },
    markInboxRead: { invalidatesTags: [UNREAD_COUNT_TAG] },
    markNotificationRead: { invalidatesTags: [UNREAD_COUNT_TAG] },
    getNotificationSettings: { providesTags: ['NotificationSettings'] },
    updateNotificationSettings: {
      invalidatesTags: ['NotificationSettings'],
      onQueryStarted({ notificationSettings }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData(
            'getNotificationSettings',
            undefined,
            () => notificationSettings,
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
  },
});

export const useInboxPages = createPagedQuery(api.endpoints.listNotifications, {
  providesTags: ['Notification'],
  persistedEntryCount: 1,
});

persistEndpoint(api.endpoints.getUnreadNotificationCount, 1);
persistEndpoint(api.endpoints.getNotificationSettings, 1);
