import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapPoint } from '@/adapters/map';
import { useGetMeQuery } from '@/shared/api/generated';
import { ListRow } from '@/shared/components';
import { useAppDispatch, useAppSelector } from '@/state';

import { CityPickerSheet } from './CityPickerSheet';
import {
  citySelected,
  devicePositionSelected,
  selectStoredOrigin,
  type NamedPoint,
} from './originSlices';
import { PositionFailureNotice } from './PositionFailureNotice';
import { useDevicePositionRequest } from './useDevicePositionRequest';

type SearchOriginSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  onSelect?: (point: MapPoint) => void;
};

/** Sets the origin that `useSearchOrigin` returns: a city, or the device's position. */
export function SearchOriginSheet({ isOpen, onClose, onSelect }: SearchOriginSheetProps) {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const { requestPosition, failure } = useDevicePositionRequest();
  const { searchedCity } = useAppSelector(selectStoredOrigin);
  const homeCity = useGetMeQuery(undefined, { refetchOnMountOrArgChange: false }).data?.homeCity;

  function selectCity(city: NamedPoint) {
    dispatch(citySelected(city));
    onSelect?.(city);
  }

  async function selectDevicePosition() {
    const position = await requestPosition();
    if (!position) return;
    dispatch(devicePositionSelected());
    onSelect?.(position);
    onClose();
  }

  const shortcuts = [
    { city: homeCity, icon: 'home-outline', subtitle: t('city.home') },
    {
      city: searchedCity?.name === homeCity?.name ? null : searchedCity,
      icon: 'time-outline',
      subtitle: t('city.recent'),
    },
  ] as const;

  return (
    <CityPickerSheet isOpen={isOpen} onClose={onClose} onSelect={selectCity}>
      <View>
        <ListRow icon="navigate" title={t('location.use')} onPress={selectDevicePosition} />
        {shortcuts.map(
          ({ city, icon, subtitle }) =>
            city && (
              <ListRow
                key={icon}
                icon={icon}
                title={city.name}
                subtitle={subtitle}
                onPress={() => {
                  selectCity(city);
                  onClose();
                }}
              />
            ),
        )}
      </View>
      {failure && <PositionFailureNotice failure={failure} />}
    </CityPickerSheet>
  );
}
