import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import type { MapPoint } from '@/adapters/map';
import { CityPickerSheet } from '@/features/map';
import {
  LocationField,
  VenueFeatureFields,
  VenueNameField,
  venueNameSchema,
} from '@/features/venues';
import { useGetVenueQuery, type VenueDetail } from '@/shared/api/generated';
import {
  Button,
  DiscardChangesGuard,
  Footer,
  FormTextField,
  Header,
  QueryPlaceholder,
  Screen,
  SelectField,
  showSubmitError,
  showSuccess,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { SURFACES } from '@/shared/surfaces';
import { useIsOnline } from '@/state';

import { moderationApi } from '../api';

const editSchema = z.object({
  name: venueNameSchema,
  surface: z.enum(SURFACES).nullable(),
  lit: z.boolean().nullable(),
  paid: z.boolean().nullable(),
  timeZone: z.string(),
  currency: z.string(),
});

function EditVenueForm({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation(['moderation', 'venues', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [initialPoint] = useState({ lat: venue.lat, lng: venue.lng });
  const [point, setPoint] = useState<MapPoint | null>(initialPoint);
  const { name, surface, lit, paid, timeZone, currency } = venue;
  const form = useForm({
    resolver: zodResolver(editSchema),
    defaultValues: { name, surface, lit, paid, timeZone, currency },
  });
  const { isDirty, dirtyFields } = form.formState;
  const selectedTimeZone = useWatch({ control: form.control, name: 'timeZone' });
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const isMoved = point !== initialPoint;
  const [editVenue] = moderationApi.useEditVenueMutation();

  // Only changed fields are sent, so that another moderator's edit of the rest is kept.
  const submitForm = form.handleSubmit(async (values) => {
    if (!point) return;
    const changes = Object.fromEntries(
      Object.entries(values).filter(([field]) => field in dirtyFields),
    );
    const venueEdit = { ...changes, ...(isMoved && point) };
    const { error } = await editVenue({ venueId: venue.id, venueEdit });
    if (error) return showSubmitError(error, form);
    showSuccess(t('edit.done'));
    navigation.dispatch(StackActions.popTo('ModerateVenue', { venueId: venue.id }));
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={t('edit.title')} leading="close" />}
        footer={
          <Footer note={!isOnline && t('common:offline.actionDisabled')}>
            <Button
              label={t('common:actions.save')}
              className="flex-1"
              isDisabled={!isOnline}
              onPress={() => submitForm()}
            />
          </Footer>
        }
      >
        <LocationField
          initialPoint={initialPoint}
          onChange={setPoint}
          error={point ? undefined : t('venues:form.locationRequired')}
        />
        <VenueNameField />
        <VenueFeatureFields />
        <View className="flex-row gap-2">
          <SelectField
            label={t('edit.timeZone')}
            value={selectedTimeZone}
            className="flex-[2]"
            onPress={() => setIsCitySheetOpen(true)}
          />
          <FormTextField
            control={form.control}
            name="currency"
            label={t('edit.currency')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={3}
            className="flex-1"
          />
        </View>
        <CityPickerSheet
          isOpen={isCitySheetOpen}
          onClose={() => setIsCitySheetOpen(false)}
          onSelect={(city) => form.setValue('timeZone', city.timeZone, { shouldDirty: true })}
        />
        <DiscardChangesGuard hasChanges={isDirty || isMoved} />
      </Screen>
    </FormProvider>
  );
}

export function EditVenueScreen({ route }: ScreenProps<'EditVenue'>) {
  const { t } = useTranslation('moderation');
  const query = useGetVenueQuery({ venueId: route.params.venueId });
  if (query.currentData) return <EditVenueForm venue={query.currentData} />;
  return (
    <Screen header={<Header title={t('edit.title')} leading="close" />}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
