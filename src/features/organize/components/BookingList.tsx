import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Booking } from '@/shared/api/generated';
import { IconButton, PlayerRow, QueryBoundary, Skeleton, Text } from '@/shared/components';
import { joinDetails, useFormatters, type CurrencyFields } from '@/shared/format';
import { useIsOnline } from '@/state';

import { organizeApi } from '../api';
import { RemoveAttendeeSheet } from './RemoveAttendeeSheet';

const LISTED_STATES = ['going', 'held', 'waitlisted', 'left'] as const;

type BookingRowProps = {
  booking: Booking;
  currencyFields: CurrencyFields;
  /** Keeps the row aligned with those that have the button. */
  hasRemovalColumn: boolean;
  onRemove: () => void;
};

function BookingRow({ booking, currencyFields, hasRemovalColumn, onRemove }: BookingRowProps) {
  const { t } = useTranslation(['organize', 'common']);
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { guestCount, paidMinor } = booking;
  const name = booking.displayName || t('common:formerPlayer');
  return (
    <View role="listitem">
      <PlayerRow
        name={name}
        photoUrl={booking.photoUrl}
        position={booking.position}
        subtitle={joinDetails(
          booking.isOrganizer && t('bookings.organizer'),
          guestCount > 0 && t('bookings.guests', { count: guestCount }),
          paidMinor > 0 && t('bookings.paid', { amount: formatMoney(paidMinor, currencyFields) }),
        )}
        trailing={
          <View className={hasRemovalColumn ? '-ml-2 -mr-3 w-touch' : '-ml-3'}>
            {booking.canRemove && (
              <IconButton
                icon="person-remove"
                variant="plain"
                color="errorText"
                label={t('remove.action', { name })}
                isDisabled={!isOnline}
                onPress={onRemove}
              />
            )}
          </View>
        }
      />
    </View>
  );
}

/** A game's bookings by state, with removal. Put it in a `Card` with `padding="rows"`. */
export function BookingList({ timeslotId }: { timeslotId: string }) {
  const { t } = useTranslation('organize');
  const query = organizeApi.useListBookingsQuery({ timeslotId });
  // The booking outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [removal, setRemoval] = useState<{ booking: Booking; isOpen: boolean }>();

  return (
    <QueryBoundary query={query} skeleton={<Skeleton className="my-2 h-24 rounded-control" />}>
      {({ items, ...currencyFields }) => (
        <>
          {items.length === 0 && (
            <Text variant="small" color="secondary" className="py-4 text-center">
              {t('bookings.empty')}
            </Text>
          )}
          {LISTED_STATES.filter((state) => items.some((item) => item.state === state)).map(
            (state) => (
              <View key={state} role="list" aria-label={t(`bookings.states.${state}`)}>
                <Text variant="caption" weight="semibold" color="secondary" className="pb-1 pt-2">
                  {t(`bookings.states.${state}`)}
                </Text>
                {items
                  .filter((booking) => booking.state === state)
                  .map((booking) => (
                    <BookingRow
                      key={booking.userId}
                      booking={booking}
                      currencyFields={currencyFields}
                      hasRemovalColumn={items.some((item) => item.canRemove)}
                      onRemove={() => setRemoval({ booking, isOpen: true })}
                    />
                  ))}
              </View>
            ),
          )}
          {removal && (
            <RemoveAttendeeSheet
              {...removal}
              timeslotId={timeslotId}
              currencyFields={currencyFields}
              onClose={() => setRemoval({ ...removal, isOpen: false })}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
