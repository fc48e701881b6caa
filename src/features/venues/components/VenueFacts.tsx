import { useTranslation } from 'react-i18next';

import type { VenueDetail } from '@/shared/api/generated';
import { Chip, ChipGroup } from '@/shared/components';

/** Surface, lighting and fee. An imported venue's unknown values are left out. */
export function VenueFacts({ venue: { surface, lit, paid } }: { venue: VenueDetail }) {
  const { t } = useTranslation(['venues', 'common']);
  if (surface === null && lit === null && paid === null) return null;
  return (
    <ChipGroup>
      {surface !== null && <Chip icon="layers-outline" label={t(`common:surface.${surface}`)} />}
      {lit !== null && (
        <Chip
          icon={lit ? 'bulb-outline' : 'sunny-outline'}
          label={t(lit ? 'facts.lit' : 'facts.unlit')}
        />
      )}
      {paid !== null && (
        <Chip
          icon={paid ? 'card-outline' : 'lock-open-outline'}
          label={t(paid ? 'facts.paid' : 'facts.free')}
        />
      )}
    </ChipGroup>
  );
}
