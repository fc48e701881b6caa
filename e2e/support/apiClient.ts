import axios from 'axios';

import { E2E_API_URL } from '../../dev/scripts/environment';
import schema from '../../server/openapi.json';
import type { api } from '../../src/shared/api/generated';

type Endpoints = typeof api.endpoints;

/** One method per generated endpoint, with the same argument as its hook. */
export type ApiClient = {
  [Name in keyof Endpoints]: (
    argument: Endpoints[Name]['Types']['QueryArg'],
  ) => Promise<Endpoints[Name]['Types']['ResultType']>;
};

type Operation = { operationId: string; parameters?: { name: string; in: string }[] };
type Argument = Record<string, unknown>;

function convertToCamelCase(name: string): string {
  return name.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase());
}

/** Send a request to the API and return its JSON body. Throws on any status from 400 up. */
export async function sendRequest<Body>(
  method: string,
  url: string,
  options: { token?: string; params?: Argument; data?: unknown } = {},
): Promise<Body> {
  const { status, data } = await axios({
    baseURL: E2E_API_URL,
    method,
    url,
    params: options.params,
    paramsSerializer: { indexes: null },
    data: options.data,
    // The server closes idle connections, which would race with reusing one.
    headers: { Authorization: options.token && `Bearer ${options.token}`, Connection: 'close' },
    proxy: false,
    validateStatus: null,
  });
  if (status >= 400) {
    throw new Error(`${method.toUpperCase()} ${url} returned ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

function splitArgument(pathTemplate: string, operation: Operation, argument: Argument) {
  const remainingValues = { ...argument };
  const params: Argument = {};
  let url = pathTemplate;
  for (const { name, in: location } of operation.parameters ?? []) {
    const key = convertToCamelCase(name);
    if (location === 'path') url = url.replace(`{${name}}`, String(argument[key]));
    if (location === 'query') params[name] = argument[key];
    delete remainingValues[key];
  }
  return { url, params, data: Object.values(remainingValues)[0] };
}

export function createApiClient(token?: string): ApiClient {
  const paths: Record<string, Record<string, Operation>> = schema.paths;
  const methods = Object.entries(paths).flatMap(([pathTemplate, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      convertToCamelCase(operation.operationId),
      (argument: Argument = {}) => {
        const { url, params, data } = splitArgument(pathTemplate, operation, argument);
        return sendRequest(method, url, { token, params, data });
      },
    ]),
  );
  return Object.fromEntries(methods);
}
