import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { organizeApi } from '../api';
import { buildTimeslotUpdate, type Draft } from '../form/draft';
import { FormPlaceholder } from '../form/FormPlaceholder';
import { readTimeslotValues } from '../form/formValues';
import { GameForm } from '../form/GameForm';

export function EditTimeslotScreen({ navigation, route }: ScreenProps<'EditTimeslot'>) {
  const { t } = useTranslation('organize');
  const { timeslotId } = route.params;
  const [updateTimeslot] = organizeApi.useUpdateTimeslotMutation();
  const timeslotQuery = organizeApi.useGetTimeslotQuery({ timeslotId });
  const managementQuery = organizeApi.useGetTimeslotManagementQuery({ timeslotId });
  const timeslot = timeslotQuery.currentData;
  const management = managementQuery.currentData;

  if (!timeslot || !management) {
    const queries = [timeslotQuery, managementQuery];
    return <FormPlaceholder title={t('form.editTitle')} queries={queries} />;
  }

  async function saveDraft(draft: Draft, initialDraft: Draft): Promise<void> {
    const timeslotUpdate = buildTimeslotUpdate(initialDraft, draft);
    await updateTimeslot({ timeslotId, timeslotUpdate }).unwrap();
    showSuccess(t('form.saved'));
    navigation.popTo('TimeslotDetail', { timeslotId });
  }

  const { isPricingLocked, takingsMinor, series } = management;
  const moveMessage = t(takingsMinor > 0 ? 'form.movePaidMessage' : 'form.moveMessage');
  return (
    <GameForm
      title={t('form.editTitle')}
      setup={{
        mode: 'editTimeslot',
        initialValues: readTimeslotValues(timeslot),
        source: timeslot,
        isPricingLocked,
      }}
      scopeMessage={series ? t('form.scopeOne') : undefined}
      moveMessage={isPricingLocked ? moveMessage : undefined}
      ownTimeslotIds={[timeslotId]}
      onSave={saveDraft}
    />
  );
}
