import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export const API_URL = process.env.EXPO_PUBLIC_API_URL;

export const httpClient = create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Repeats the key for an array: kind=pickup&kind=tournament.
  paramsSerializer: { indexes: null },
});
