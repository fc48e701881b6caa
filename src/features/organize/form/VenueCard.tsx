import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSearchOrigin } from '@/features/map';
import { VenueSearchSheet } from '@/features/venues';
import {
  Card,
  Icon,
  IconTile,
  Notice,
  Skeleton,
  Text,
  TextButton,
  VenueImage,
} from '@/shared/components';
import { translateError } from '@/shared/i18n';

import type { GameFormState } from './useGameForm';

export function VenueCard({ form }: { form: GameFormState }) {
  const { t } = useTranslation(['organize', 'common']);
  const { origin } = useSearchOrigin();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { draft, options, optionsQuery, errors } = form;
  const venue = options?.venue;
  const name = venue?.name ?? t('form.chooseVenue');
  const isPending = draft.venueId !== null && !venue;
  const hasFailed = isPending && optionsQuery.isError && !optionsQuery.isFetching;

  return (
    <>
      <Card
        padding="compact"
        accessibilityLabel={`${t('form.venue')}: ${name}`}
        outlineColor={errors.venueId && 'errorText'}
        className="flex-row items-center gap-3"
        onPress={() => setIsSheetOpen(true)}
      >
        {venue ? (
          <VenueImage surface={venue.surface} photoUrl={venue.thumbnailUrl} />
        ) : (
          <IconTile icon="search" size={48} />
        )}
        <View className="flex-1">
          <Text variant="caption" color="secondary">
            {t('form.venue')}
          </Text>
          {isPending && !hasFailed ? (
            <Skeleton className="my-1 h-4 w-2/3 rounded-full" />
          ) : (
            <Text weight="semibold" color={venue ? 'primary' : 'lime'} numberOfLines={2}>
              {name}
            </Text>
          )}
          {errors.venueId && (
            <Text role="alert" variant="small" color="errorText">
              {errors.venueId.message}
            </Text>
          )}
          {options?.isVenuePaid && !options.isManager && (
            <Text variant="caption" color="secondary">
              {t('form.notReservation')}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Card>
      {hasFailed && (
        <Notice
          tone="error"
          message={translateError(optionsQuery.error)}
          trailing={
            <TextButton
              label={t('common:actions.retry')}
              color="primary"
              onPress={optionsQuery.refetch}
            />
          }
        />
      )}
      <VenueSearchSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('form.chooseVenue')}
        origin={origin ?? venue ?? null}
        onSelect={({ id }) => {
          form.setValues({ venueId: id });
          setIsSheetOpen(false);
        }}
      />
    </>
  );
}
