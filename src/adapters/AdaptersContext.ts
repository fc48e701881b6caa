import { createContext, use } from 'react';

import type { Adapters } from './types';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters was called outside AdaptersContext');
  }
  return adapters;
}
