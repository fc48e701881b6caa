import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map';
import { useSearchOrigin } from '@/features/map';
import {
  Button,
  DiscardChangesGuard,
  Footer,
  Header,
  Screen,
  showSubmitError,
  showSuccess,
  Skeleton,
} from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation';
import { usePhotoUploads } from '@/shared/photos';

import { venuesApi } from '../api';
import { LocationField } from '../form/LocationField';
import { NearbyVenuesCard } from '../form/NearbyVenuesCard';
import { VenueFeatureFields } from '../form/VenueFeatureFields';
import { newVenueSchema } from '../form/venueForm';
import { VenueNameField } from '../form/VenueNameField';
import { PhotosField } from '../photos/PhotosField';
import { getUploadedPhotoIds, useSubmitDisabledReason } from '../photos/useSubmitDisabledReason';

function useInitialPoint(params: Partial<MapPoint> | undefined) {
  const { origin, isLoading } = useSearchOrigin();
  const { lat, lng } = params ?? {};
  if (lat !== undefined && lng !== undefined) return { point: { lat, lng }, isLoading: false };
  return { point: origin && { lat: origin.lat, lng: origin.lng }, isLoading };
}

export function AddVenueScreen({ navigation, route }: ScreenProps<'AddVenue'>) {
  const { t } = useTranslation('venues');
  const initialLocation = useInitialPoint(route.params);
  // Undefined until the map first reports its region. The pin shows the initial point meanwhile.
  const [reportedPoint, setReportedPoint] = useState<MapPoint | null>();
  const point = reportedPoint === undefined ? initialLocation.point : reportedPoint;
  const form = useForm({
    resolver: zodResolver(newVenueSchema),
    defaultValues: { name: '', lit: false, paid: false },
  });
  const { isDirty, isSubmitted } = form.formState;
  const { uploads, startUpload, retryUpload, removeUpload } = usePhotoUploads();
  const disabledReason = useSubmitDisabledReason(uploads);
  const [createVenue] = venuesApi.useCreateVenueMutation();

  const name = useDebouncedValue(useWatch({ control: form.control, name: 'name' }).trim());
  const nearbyQuery = venuesApi.useListNearbyVenuesQuery(point ? { ...point, name } : skipToken);
  const nearbyVenues = (point && nearbyQuery.data?.items) ?? [];
  const hasDuplicate = nearbyVenues.some((venue) => venue.isDuplicate);

  const submitForm = form.handleSubmit(async (values) => {
    if (!point) return;
    const venueCreation = { ...values, ...point, photoIds: getUploadedPhotoIds(uploads) };
    const { data: venue, error } = await createVenue({ venueCreation });
    if (!venue) return showSubmitError(error, form);
    showSuccess(t('add.done'));
    navigation.replace('VenueDetail', { venueId: venue.id });
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={t('add.title')} leading="close" />}
        footer={
          <Footer note={disabledReason}>
            <Button
              label={t(hasDuplicate ? 'add.submitDuplicate' : 'add.submit')}
              className="flex-1"
              isDisabled={disabledReason !== null}
              onPress={() => submitForm()}
            />
          </Footer>
        }
      >
        {initialLocation.isLoading ? (
          <Skeleton className="h-56 rounded-card" />
        ) : (
          <LocationField
            initialPoint={initialLocation.point}
            onChange={setReportedPoint}
            neighbors={nearbyVenues}
            error={isSubmitted && !point ? t('form.locationRequired') : undefined}
          />
        )}
        <VenueNameField />
        <NearbyVenuesCard venues={nearbyVenues} />
        <VenueFeatureFields />
        <PhotosField
          uploads={uploads}
          onAdd={startUpload}
          onRetry={retryUpload}
          onRemove={removeUpload}
        />
        <DiscardChangesGuard hasChanges={isDirty || uploads.length > 0} />
      </Screen>
    </FormProvider>
  );
}
