export { hasErrorCode, isApiError, isOutcomeUnknown, type ApiError } from './apiError';
export { tokenRejected } from './axiosBaseQuery';
export { baseApi, type TagType } from './baseApi';
export { createPagedQuery, type PagedQueryResult } from './createPagedQuery';
export { API_URL } from './httpClient';
export {
  cacheEvictionMiddleware,
  persistEndpoint,
  pickPersistedQueries,
  retainingApiReducer,
} from './persistedQueries';
export { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';
