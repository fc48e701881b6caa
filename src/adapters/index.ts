export { AdaptersContext, useAdapters } from './AdaptersContext';
export type * from './types';
