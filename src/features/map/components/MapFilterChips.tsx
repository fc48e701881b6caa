import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Surface } from '@/shared/api/generated';
import {
  Chip,
  ChipScroller,
  Icon,
  IconTile,
  ListRow,
  Sheet,
  VenueImage,
} from '@/shared/components';
import { SURFACES } from '@/shared/surfaces';

import type { MapFilters } from '../hooks/useVenuePins';

type MapFilterChipsProps = { filters: MapFilters; onChange: (filters: MapFilters) => void };

export function MapFilterChips({ filters, onChange }: MapFilterChipsProps) {
  const { t } = useTranslation(['map', 'common']);
  const [isSurfaceSheetOpen, setIsSurfaceSheetOpen] = useState(false);

  function toggleFilter(name: 'hasSlotsToday' | 'verifiedOnly') {
    onChange({ ...filters, [name]: filters[name] ? undefined : true });
  }

  function selectSurface(surface: Surface | undefined) {
    onChange({ ...filters, surface });
    setIsSurfaceSheetOpen(false);
  }

  return (
    <>
      <ChipScroller>
        <Chip
          icon="flash-outline"
          label={t('filters.today')}
          isSelected={filters.hasSlotsToday === true}
          onPress={() => toggleFilter('hasSlotsToday')}
        />
        <Chip
          icon="checkmark-circle-outline"
          label={t('filters.verified')}
          isSelected={filters.verifiedOnly === true}
          onPress={() => toggleFilter('verifiedOnly')}
        />
        <Chip
          role="button"
          icon="layers-outline"
          label={filters.surface ? t(`common:surface.${filters.surface}`) : t('filters.surface')}
          isSelected={filters.surface !== undefined}
          onPress={() => setIsSurfaceSheetOpen(true)}
        />
      </ChipScroller>
      <Sheet
        isOpen={isSurfaceSheetOpen}
        onClose={() => setIsSurfaceSheetOpen(false)}
        title={t('filters.surface')}
      >
        <View>
          {[undefined, ...SURFACES].map((surface) => (
            <ListRow
              key={surface ?? 'any'}
              title={surface ? t(`common:surface.${surface}`) : t('filters.anySurface')}
              leading={
                surface ? (
                  <VenueImage surface={surface} className="h-10 w-10 rounded-control" />
                ) : (
                  <IconTile icon="layers-outline" />
                )
              }
              trailing={
                surface === filters.surface && (
                  <Icon name="checkmark-circle" color="lime" size={24} />
                )
              }
              hasChevron={false}
              onPress={() => selectSurface(surface)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
