import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CityPickerSheet, useSearchOrigin } from '@/features/map';
import { VenueSearch } from '@/features/venues';
import type { FeedVenue } from '@/shared/api/generated';
import { ListRow, SelectField, Sheet } from '@/shared/components';
import { joinDetails } from '@/shared/format';

import type { FeedValues } from '../hooks/useFeedForm';

type FeedFieldProps = { control: Control<FeedValues> };

export function TimeZoneField({ control }: FeedFieldProps) {
  const { t } = useTranslation('imports');
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('form.timeZone')}
        hint={t('form.timeZoneHint')}
        error={fieldState.error?.message}
        icon="time-outline"
        value={field.value.replaceAll('_', ' ')}
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(city) => field.onChange(city.timeZone)}
      />
    </>
  );
}

export function DefaultVenueField({ control }: FeedFieldProps) {
  const { t } = useTranslation('imports');
  const { origin } = useSearchOrigin();
  const { value, onChange } = useController({ control, name: 'defaultVenue' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectVenue(venue: FeedVenue | null) {
    onChange(venue);
    setIsPickerOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('form.defaultVenue')}
        detail={t('form.optional')}
        hint={t('form.defaultVenueHint')}
        icon="location-outline"
        value={value && joinDetails(value.name, value.cityName)}
        placeholder={t('form.defaultVenuePlaceholder')}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('form.defaultVenue')}
        height="88%"
      >
        {value && (
          <ListRow
            icon="close"
            title={t('form.removeDefaultVenue')}
            hasChevron={false}
            onPress={() => selectVenue(null)}
          />
        )}
        <VenueSearch origin={origin} onSelect={selectVenue} />
      </Sheet>
    </>
  );
}
