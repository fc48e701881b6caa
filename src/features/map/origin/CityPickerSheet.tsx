import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSearchCitiesQuery, type CityResult } from '@/shared/api/generated';
import { ListRow, QueryBoundary, SearchField, Sheet, Text } from '@/shared/components';
import { joinDetails } from '@/shared/format';
import { useDebouncedValue } from '@/shared/hooks';

const MIN_QUERY_LENGTH = 2;
const SEARCH_DELAY_MS = 200;

type CitySearchProps = {
  onSelect: (city: CityResult) => void;
  /** Shown under the search field until the user types. */
  children?: ReactNode;
};

function CitySearch({ onSelect, children }: CitySearchProps) {
  const { t } = useTranslation('map');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const isSearching = query.length >= MIN_QUERY_LENGTH;
  const citiesQuery = useSearchCitiesQuery(isSearching ? { query } : skipToken);
  const data = citiesQuery.isError ? citiesQuery.currentData : citiesQuery.data;

  return (
    <>
      <SearchField autoFocus value={text} onChangeText={setText} placeholder={t('city.search')} />
      {isSearching ? (
        <QueryBoundary query={{ ...citiesQuery, data }} errorTitle={t('city.loadFailed')}>
          {({ items }) => (
            <View>
              {items.map((city) => (
                <ListRow
                  key={city.id}
                  icon="location-outline"
                  title={city.name}
                  subtitle={joinDetails(city.regionName, city.countryName)}
                  onPress={() => onSelect(city)}
                />
              ))}
              {items.length === 0 && (
                <Text color="secondary" className="py-6 text-center">
                  {t('city.noResults', { query })}
                </Text>
              )}
            </View>
          )}
        </QueryBoundary>
      ) : (
        children
      )}
      <Text variant="caption" color="secondary" className="mt-2 text-center">
        {t('city.credit')}
      </Text>
    </>
  );
}

type CityPickerSheetProps = CitySearchProps & { isOpen: boolean; onClose: () => void };

/** Calls `onClose` after `onSelect`. */
export function CityPickerSheet({ isOpen, onClose, onSelect, children }: CityPickerSheetProps) {
  const { t } = useTranslation('map');
  function selectCity(city: CityResult) {
    onSelect(city);
    onClose();
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('city.title')} height="88%">
      <CitySearch onSelect={selectCity}>{children}</CitySearch>
    </Sheet>
  );
}
