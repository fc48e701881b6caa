import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { SURFACES } from '@/shared/surfaces';

const MIN_NAME_LENGTH = 3;
export const MAX_NAME_LENGTH = 80;
export const MAX_PHOTO_COUNT = 8;

export const venueNameSchema = z
  .string()
  .trim()
  .min(MIN_NAME_LENGTH, {
    error: () => i18n.t('errors.string_too_short', { min_length: MIN_NAME_LENGTH }),
  });

export const newVenueSchema = z.object({
  name: venueNameSchema,
  surface: z.enum(SURFACES, { error: () => i18n.t('venues:form.surfaceRequired') }),
  lit: z.boolean(),
  paid: z.boolean(),
});
