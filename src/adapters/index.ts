export { AdaptersContext, useAdapters } from './AdaptersContext';
export type * from './types';
export type * from './map';
