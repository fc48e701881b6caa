import type { Feature } from '@/shared/navigation';

export const gamesFeature: Feature = {};
