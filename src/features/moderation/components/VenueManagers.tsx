import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageSheet } from '@/features/venues';
import type { ContactablePlayer, VenueSummary } from '@/shared/api/generated';
import {
  Card,
  ConfirmSheet,
  IconButton,
  ListRow,
  PlayerRow,
  SectionHeader,
  showMutationResult,
  showSuccess,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { moderationApi } from '../api';

type VenueManagersProps = { venue: VenueSummary; managers: ContactablePlayer[] };

/** A live venue's verification and managers. */
export function VenueManagers({ venue: { id: venueId, status }, managers }: VenueManagersProps) {
  const { t } = useTranslation('moderation');
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | 'unverify' | null>(null);
  const [selectedManager, setSelectedManager] = useState<ContactablePlayer | null>(null);
  const [verifyVenue] = moderationApi.useVerifyVenueMutation();
  const [unverifyVenue] = moderationApi.useUnverifyVenueMutation();
  const [addVenueManager] = moderationApi.useAddVenueManagerMutation();
  const [removeVenueManager] = moderationApi.useRemoveVenueManagerMutation();
  const isOnline = useIsOnline();
  const closeSheet = () => setOpenSheet(null);

  async function addManager(email: string) {
    const result = await addVenueManager({ venueId, venueManagerAddition: { email } });
    if (!result.error) showSuccess(t('managers.added'));
    return result;
  }

  return (
    <>
      <SectionHeader title={t('managers.title')} />
      <Card padding="rows">
        {managers.map((manager) => (
          <PlayerRow
            key={manager.id}
            name={manager.displayName}
            photoUrl={manager.photoUrl}
            subtitle={manager.email ?? undefined}
            trailing={
              <IconButton
                variant="plain"
                icon="remove-circle-outline"
                color="errorText"
                label={t('managers.remove', { name: manager.displayName })}
                onPress={() => {
                  setSelectedManager(manager);
                  setOpenSheet('remove');
                }}
              />
            }
          />
        ))}
        <ListRow
          icon="person-add-outline"
          title={t('managers.add')}
          onPress={() => setOpenSheet('add')}
        />
        {status === 'verified' ? (
          <ListRow
            icon="close-circle-outline"
            title={t('managers.unverify')}
            isDestructive
            hasChevron={false}
            onPress={() => setOpenSheet('unverify')}
          />
        ) : (
          <ListRow
            icon="checkmark-circle-outline"
            title={t('managers.verify')}
            isDisabled={!isOnline}
            hasChevron={false}
            onPress={() =>
              showMutationResult(
                verifyVenue({ venueId, venueVerification: {} }),
                t('managers.verified'),
              )
            }
          />
        )}
      </Card>
      <MessageSheet
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
        title={t('managers.add')}
        message={t('managers.addMessage')}
        confirmLabel={t('managers.addConfirm')}
        field={{
          label: t('managers.email'),
          multiline: false,
          inputMode: 'email',
          autoCapitalize: 'none',
          autoCorrect: false,
        }}
        onSubmit={addManager}
      />
      {selectedManager && (
        <ConfirmSheet
          isOpen={openSheet === 'remove'}
          onClose={closeSheet}
          title={t('managers.removeTitle', { name: selectedManager.displayName })}
          message={t('managers.removeMessage')}
          confirmLabel={t('managers.removeConfirm')}
          isDestructive
          onConfirm={() =>
            showMutationResult(
              removeVenueManager({ venueId, userId: selectedManager.id }),
              t('managers.removed'),
            ).then(closeSheet)
          }
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'unverify'}
        onClose={closeSheet}
        title={t('managers.unverifyTitle')}
        message={t('managers.unverifyMessage')}
        confirmLabel={t('managers.unverify')}
        isDestructive
        onConfirm={() =>
          showMutationResult(unverifyVenue({ venueId }), t('managers.unverified')).then(closeSheet)
        }
      />
    </>
  );
}
