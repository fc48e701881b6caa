import { createPagedQuery } from '@/shared/api';
import { api } from '@/shared/api/generated';

export const usePaymentPages = createPagedQuery(api.endpoints.listPayments, {
  providesTags: ['Payment'],
  persistedEntryCount: 1,
});
