import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapPoint } from '@/adapters/map';
import type { VenueSearchResult } from '@/shared/api/generated';
import { QueryBoundary, SearchField, Sheet, Text } from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks';

import { venuesApi } from '../api';
import { VenueRow } from './VenueRow';

type VenueSearchProps = {
  /** Results are ordered by distance from this point. */
  origin: MapPoint | null;
  excludedVenueId?: string;
  onSelect: (venue: VenueSearchResult) => void;
};

/** A search field over the live venues, which lists the nearest ones until the user types. */
export function VenueSearch({ origin, excludedVenueId, onSelect }: VenueSearchProps) {
  const { t } = useTranslation('venues');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const venuesQuery = venuesApi.useSearchVenuesQuery({ query, lat: origin?.lat, lng: origin?.lng });
  const page = venuesQuery.isError ? venuesQuery.currentData : venuesQuery.data;
  const data = page?.items.filter((venue) => venue.id !== excludedVenueId);
  return (
    <>
      <SearchField value={text} onChangeText={setText} placeholder={t('search.placeholder')} />
      <QueryBoundary query={{ ...venuesQuery, data }} errorTitle={t('search.loadFailed')}>
        {(venues) => (
          <View>
            {venues.map((venue) => (
              <VenueRow key={venue.id} venue={venue} onPress={() => onSelect(venue)} />
            ))}
            {venues.length === 0 && (
              <Text color="secondary" className="py-6 text-center">
                {t('search.noResults')}
              </Text>
            )}
          </View>
        )}
      </QueryBoundary>
    </>
  );
}

type VenueSearchSheetProps = VenueSearchProps & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
};

/** The caller closes the sheet in `onSelect`. */
export function VenueSearchSheet({
  isOpen,
  onClose,
  title,
  ...searchProps
}: VenueSearchSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} height="88%">
      <VenueSearch {...searchProps} />
    </Sheet>
  );
}
