import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/shared/api';
import type { GuestInput, TimeslotDetail } from '@/shared/api/generated';
import { Button, Card, ListRow, Notice, Sheet, showError, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { useJoinTimeslotMutation, useStartCheckoutMutation } from '../api';
import { GuestFields, type GuestFormValues } from './GuestFields';

const NEW_GUEST: Required<GuestInput> = { name: '', position: 'ANY', skill: 3 };

function getInitialValues({ viewer }: TimeslotDetail): GuestFormValues {
  const guests = viewer.guests.map(({ name, position, skill }) => ({ name, position, skill }));
  return { guests: guests.length > 0 ? guests : [NEW_GUEST] };
}

export function GuestsCard({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const [joinTimeslot] = useJoinTimeslotMutation();
  const [startCheckout] = useStartCheckoutMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The form outlives the sheet's content, so dismissing the sheet loses nothing that was typed.
  const form = useForm({ values: getInitialValues(timeslot) });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'guests' });

  const { viewer, priceMinor, spotsLeft, id: timeslotId } = timeslot;
  const spotCount = 1 + fields.length;
  const isBooked = viewer.joinAction === null;
  const isQueueing = !isBooked && spotCount > (spotsLeft ?? 0);
  const hasGuests = viewer.guests.length > 0;
  const title = t(hasGuests ? 'guests.editTitle' : 'guests.title');

  function getSubmitLabel(): string {
    if (isBooked) return t('guests.save');
    if (isQueueing) return t('guests.joinWaitlist', { count: spotCount });
    if (viewer.joinAction === 'join') return t('guests.join', { count: spotCount });
    return t('actions.pay', { amount: formatMoney((priceMinor ?? 0) * spotCount, timeslot) });
  }

  // The server seats or queues the party, or answers that it fits and has to pay.
  const submitForm = form.handleSubmit(async (bookingRequest) => {
    const joinResult = await joinTimeslot({ timeslotId, bookingRequest });
    const isPaymentRequired = hasErrorCode(joinResult.error, 'payment_required');
    const { error } = isPaymentRequired
      ? await startCheckout({ timeslotId, bookingRequest })
      : joinResult;
    if (error) return showError(error);
    setIsSheetOpen(false);
    if (isPaymentRequired) navigation.navigate('Checkout', { timeslotId });
  });

  return (
    <>
      {viewer.maxGuestCount > 0 && (
        <Card padding="rows">
          <ListRow
            icon="person-add-outline"
            title={title}
            subtitle={
              hasGuests
                ? viewer.guests.map((guest) => guest.name).join(', ')
                : t('guests.limit', { count: viewer.maxGuestCount })
            }
            isDisabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        <Text color="secondary">
          {t(priceMinor && !viewer.isOrganizer ? 'guests.paidMessage' : 'guests.message')}
        </Text>
        {fields.map((field, index) => (
          <GuestFields
            key={field.id}
            control={form.control}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < viewer.maxGuestCount && (
          <Button
            label={t('guests.add')}
            icon="add"
            variant="secondary"
            onPress={() => append(NEW_GUEST)}
          />
        )}
        {isQueueing && <Notice tone="warning" message={t('guests.noRoom')} />}
        <Button label={getSubmitLabel()} isDisabled={!isOnline} onPress={submitForm} />
      </Sheet>
    </>
  );
}
