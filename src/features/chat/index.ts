import type { Feature } from '@/shared/navigation';

export const chatFeature: Feature = {};
