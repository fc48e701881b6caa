import { createApi } from '@reduxjs/toolkit/query/react';

import { axiosBaseQuery } from './axiosBaseQuery';

const TAG_TYPES = [
  'Me',
  'Venue',
  'VenuePins',
  'Timeslot',
  'TimeslotList',
  'Series',
  'ManagerDashboard',
  'Payment',
  'PayoutAccount',
  'Challenge',
  'Chat',
  'Notification',
  'NotificationSettings',
  'Moderation',
  'Feed',
  'Player',
  'Block',
  'Follow',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
