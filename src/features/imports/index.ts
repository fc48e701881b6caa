import type { Feature } from '@/shared/navigation';

export const importsFeature: Feature = {};
