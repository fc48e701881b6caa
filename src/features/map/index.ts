import type { Feature } from '@/shared/navigation';

export const mapFeature: Feature = {};
