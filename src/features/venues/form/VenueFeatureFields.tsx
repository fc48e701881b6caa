import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Surface } from '@/shared/api/generated';
import { Card, Chip, ChipGroup, Field, Toggle } from '@/shared/components';
import { SURFACES } from '@/shared/surfaces';

type FeatureValues = { surface: Surface | null; lit: boolean | null; paid: boolean | null };

/** Surface, lighting and fee, bound to the enclosing `FormProvider`. */
export function VenueFeatureFields() {
  const { t } = useTranslation(['venues', 'common']);
  const surface = useController<FeatureValues, 'surface'>({ name: 'surface' });
  const { field: lit } = useController<FeatureValues, 'lit'>({ name: 'lit' });
  const { field: paid } = useController<FeatureValues, 'paid'>({ name: 'paid' });
  return (
    <>
      <Field label={t('form.surface')} error={surface.fieldState.error?.message}>
        <ChipGroup>
          {SURFACES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`common:surface.${option}`)}
              isSelected={option === surface.field.value}
              onPress={() => surface.field.onChange(option)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Card padding="rows">
        <Toggle label={t('facts.lit')} value={lit.value === true} onChange={lit.onChange} />
        <Toggle label={t('form.paid')} value={paid.value === true} onChange={paid.onChange} />
      </Card>
    </>
  );
}
