import type { Surface } from './api/generated';

/** In the order that pickers show them. */
export const SURFACES = [
  'grass',
  'artificial',
  'indoor',
  'futsal',
  'sand',
] as const satisfies Surface[];
