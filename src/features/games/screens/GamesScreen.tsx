import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { SearchOriginSheet } from '@/features/map';
import { NotificationBell } from '@/features/notifications';
import { EmptyState, LargeHeader, Screen, SearchField, StaleDataNotice } from '@/shared/components';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/state';

import { GameList } from '../components/GameList';
import { DayStrip } from '../search/DayStrip';
import { FilterSheet, type FilterDraft } from '../search/FilterSheet';
import { countActiveFilters, EMPTY_FILTERS } from '../search/gameFilters';
import { radiusChanged, selectSearchArea } from '../search/searchAreaSlice';
import { AreaButton, FilterButton } from '../search/SearchButtons';
import { SearchEmptyState } from '../search/SearchEmptyState';
import { useGameSearch } from '../search/useGameSearch';

export function GamesScreen() {
  const { t } = useTranslation('games');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { radiusKm } = useAppSelector(selectSearchArea);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [visibleSheet, setVisibleSheet] = useState<'origin' | 'filters' | null>(null);
  const { area, isLocating, query, games, today } = useGameSearch(filters);
  const activeFilterCount = countActiveFilters(filters);

  function openSheet(sheet: 'origin' | 'filters') {
    Keyboard.dismiss();
    setVisibleSheet(sheet);
  }

  function applyFilters({ radiusKm: nextRadiusKm, ...nextFilters }: FilterDraft) {
    setFilters(nextFilters);
    dispatch(radiusChanged(nextRadiusKm));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <LargeHeader
          title={t('title')}
          trailing={<NotificationBell />}
          subtitle={<AreaButton area={area} onPress={() => openSheet('origin')} />}
        />
      }
    >
      <View className="gap-3 px-gutter pb-3 pt-1">
        <View className="flex-row gap-2">
          <SearchField
            className="flex-1"
            placeholder={t('searchPlaceholder')}
            value={filters.text}
            onChangeText={(text) => setFilters({ ...filters, text })}
          />
          <FilterButton activeCount={activeFilterCount} onPress={() => openSheet('filters')} />
        </View>
        <DayStrip
          today={today}
          firstDate={filters.firstDate}
          lastDate={filters.lastDate}
          onSelect={(date) => setFilters({ ...filters, firstDate: date, lastDate: date })}
        />
        <StaleDataNotice query={{ ...query, items: games }} isOnline={isOnline} />
      </View>
      {area || isLocating ? (
        <GameList
          // A new search starts at the top of its results.
          key={JSON.stringify([{ ...filters, text: undefined }, area?.origin.name])}
          games={games}
          variant="searchResult"
          query={query}
          emptyState={
            <SearchEmptyState
              hasFilters={activeFilterCount > 0 || filters.text.trim() !== ''}
              radiusKm={radiusKm}
              onClearFilters={() => setFilters(EMPTY_FILTERS)}
            />
          }
        />
      ) : (
        <View className="px-gutter">
          <EmptyState
            icon="location-outline"
            title={t('empty.noOriginTitle')}
            message={t('empty.noOriginMessage')}
            action={{ label: t('chooseCity'), onPress: () => openSheet('origin') }}
          />
        </View>
      )}
      <SearchOriginSheet isOpen={visibleSheet === 'origin'} onClose={() => setVisibleSheet(null)} />
      <FilterSheet
        isOpen={visibleSheet === 'filters'}
        appliedFilters={{ ...filters, radiusKm }}
        today={today}
        onApply={applyFilters}
        onClose={() => setVisibleSheet(null)}
      />
    </Screen>
  );
}
