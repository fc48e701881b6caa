import type { AxiosError } from 'axios';

export interface ApiError {
  /** The HTTP status, or 0 when no response arrived. */
  status: number;
  /** The server's code, or one of `network_error`, `timeout` and `server_error`. */
  code: string;
  params?: Record<string, unknown>;
  fieldErrors?: Record<string, unknown>;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return isApiError(error) && error.code === code;
}

/** True when the server may or may not have applied the request. */
export function isOutcomeUnknown(error: ApiError): boolean {
  return error.status === 0 || error.status >= 500;
}

export function convertAxiosError({ response, code }: AxiosError<Partial<ApiError>>): ApiError {
  if (response === undefined) {
    return { status: 0, code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error' };
  }
  // A proxy's error page has no JSON body.
  return {
    status: response.status,
    code: response.data?.code ?? 'server_error',
    params: response.data?.params,
    fieldErrors: response.data?.fieldErrors,
  };
}
