import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { api } from '@/shared/api/generated';
import { httpClient } from '@/shared/api/httpClient';

import schema from '../server/openapi.json';

type EndpointName = keyof typeof api.endpoints;
type EndpointResult<Name extends EndpointName> =
  (typeof api.endpoints)[Name]['Types']['ResultType'];

export interface StubbedRequest {
  url: string;
  params: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

interface StubbedResponse {
  /** 0 is a lost connection. */
  status: number;
  data: unknown;
}

const paths: Record<string, Record<string, { operationId: string }>> = schema.paths;
// Static paths come first, so that /venues/pins does not match /venues/{venue_id}.
const ROUTES = Object.entries(paths)
  .sort(([first], [second]) => first.split('{').length - second.split('{').length)
  .flatMap(([template, operations]) =>
    Object.entries(operations).map(([method, { operationId }]) => ({
      method,
      pattern: new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`),
      name: operationId.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase()),
    })),
  );

const handlers = new Map<
  string | undefined,
  (request: StubbedRequest) => Promise<StubbedResponse>
>();

httpClient.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  const { url = '', method, params = {}, data, headers } = config;
  const route = ROUTES.find((route) => route.method === method && route.pattern.test(url));
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  const response = await handlers.get(route?.name)?.({
    url,
    params,
    body,
    headers: headers.toJSON(),
  });
  if (!response?.status) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const axiosResponse = { ...response, config, headers: {}, statusText: '' } as AxiosResponse;
  if (response.status >= 400)
    throw new AxiosError('Request failed', undefined, config, null, axiosResponse);
  return axiosResponse;
};

afterEach(() => handlers.clear());

/**
 * Answers the endpoint with `result` and returns a mock that records each request. An endpoint
 * without a stub fails with `network_error`.
 */
export function stubEndpoint<Name extends EndpointName>(
  name: Name,
  result:
    | EndpointResult<Name>
    | ((request: StubbedRequest) => EndpointResult<Name> | Promise<EndpointResult<Name>>),
) {
  const handler = jest.fn(async (request: StubbedRequest) => ({
    status: 200,
    data:
      typeof result === 'function'
        ? await (result as (request: StubbedRequest) => unknown)(request)
        : result,
  }));
  handlers.set(name, handler);
  return handler;
}

/** Answers the endpoint with an error. A `status` of 0 is a lost connection. */
export function stubEndpointError(name: EndpointName, status: number, data: object = {}) {
  const handler = jest.fn(async (_request: StubbedRequest) => ({ status, data }));
  handlers.set(name, handler);
  return handler;
}
