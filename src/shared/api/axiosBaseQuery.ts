import { createAction } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { isAxiosError, type AxiosRequestConfig } from 'axios';

import { getLanguage } from '@/shared/i18n';

import { convertAxiosError, isOutcomeUnknown, type ApiError } from './apiError';
import { httpClient } from './httpClient';
import { acquireIdempotencyKey } from './idempotencyKeys';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'timeout' | 'onUploadProgress'
> {
  url: string;
  body?: unknown;
  headers?: Record<string, string | null | undefined>;
}

/** Dispatched when the server answers 401 to the current token. */
export const tokenRejected = createAction('api/tokenRejected');

function selectToken(state: unknown): string | undefined {
  return (state as { session: { token: string } | null }).session?.token;
}

export const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, headers, ...config },
  { dispatch, getState, signal },
) => {
  const token = selectToken(getState());
  const idempotency = config.method === 'POST' ? acquireIdempotencyKey(config.url, body) : null;
  try {
    const response = await httpClient.request({
      ...config,
      data: body,
      signal,
      headers: {
        ...headers,
        'Accept-Language': getLanguage(),
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': idempotency?.key,
      },
    });
    idempotency?.release();
    return { data: response.data };
  } catch (thrown) {
    if (!isAxiosError<Partial<ApiError>>(thrown)) throw thrown;
    const error = convertAxiosError(thrown);
    if (!isOutcomeUnknown(error)) idempotency?.release();
    if (error.status === 401 && token !== undefined && token === selectToken(getState())) {
      dispatch(tokenRejected());
    }
    return { error };
  }
};
