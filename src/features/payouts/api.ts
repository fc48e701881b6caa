import { createPagedQuery, persistEndpoint } from '@/shared/api';
import { api } from '@/shared/api/generated';

export const {
  useGetPayoutOverviewQuery,
  useRequestPayoutAccountMutation,
  useActivatePayoutAccountMutation,
  useRejectPayoutAccountMutation,
  useRecordPayoutMutation,
  useRetryRefundMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getPayoutOverview: { providesTags: ['PayoutAccount'] },
    requestPayoutAccount: { invalidatesTags: ['PayoutAccount'] },
    activatePayoutAccount: { invalidatesTags: ['PayoutAccount', 'Moderation'] },
    rejectPayoutAccount: { invalidatesTags: ['PayoutAccount', 'Moderation'] },
    recordPayout: { invalidatesTags: ['PayoutAccount'] },
    retryRefund: { invalidatesTags: ['Payment'] },
  },
});

persistEndpoint(api.endpoints.getPayoutOverview, 1);

export const useLedgerPages = createPagedQuery(api.endpoints.listLedgerEntries, {
  providesTags: ['PayoutAccount'],
  persistedEntryCount: 1,
});

export const usePayoutQueuePages = createPagedQuery(api.endpoints.listPayoutQueue, {
  providesTags: ['PayoutAccount'],
});

export const useFailingRefundPages = createPagedQuery(api.endpoints.listFailingRefunds, {
  providesTags: ['Payment'],
});
