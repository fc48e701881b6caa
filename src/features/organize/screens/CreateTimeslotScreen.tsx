import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { organizeApi } from '../api';
import { buildSeriesRequest, buildTimeslotRequest, type Draft } from '../form/draft';
import { FormPlaceholder } from '../form/FormPlaceholder';
import { copyTimeslotValues, createDefaultValues, KIND_DEFAULTS } from '../form/formValues';
import { GameForm } from '../form/GameForm';

export function CreateTimeslotScreen({ navigation, route }: ScreenProps<'CreateTimeslot'>) {
  const { t } = useTranslation('organize');
  const { kind, copyFromTimeslotId, isRepeating = false } = route.params ?? {};
  const [createTimeslot] = organizeApi.useCreateTimeslotMutation();
  const [createSeries] = organizeApi.useCreateSeriesMutation();
  const sourceQuery = organizeApi.useGetTimeslotQuery(
    copyFromTimeslotId ? { timeslotId: copyFromTimeslotId } : skipToken,
  );
  const source = sourceQuery.currentData;
  const venueId = source?.venueId ?? route.params?.venueId ?? null;
  const optionsQuery = organizeApi.useGetTimeslotOptionsQuery(venueId ? { venueId } : skipToken);
  const options = optionsQuery.currentData;
  const title = t(copyFromTimeslotId ? 'form.copyTitle' : 'form.createTitle');

  if ((copyFromTimeslotId && !source) || (venueId && !options)) {
    return <FormPlaceholder title={title} queries={[sourceQuery, optionsQuery]} />;
  }

  async function publishDraft(draft: Draft): Promise<void> {
    if (draft.isRepeating) {
      const { id } = await createSeries({ seriesCreation: buildSeriesRequest(draft) }).unwrap();
      showSuccess(t('form.seriesPublished'));
      navigation.replace('SeriesDetail', { seriesId: id });
    } else {
      const timeslotCreation = buildTimeslotRequest(draft);
      const { id } = await createTimeslot({ timeslotCreation }).unwrap();
      showSuccess(t(draft.isLinkOnly ? 'form.linkOnlyPublished' : 'form.published'));
      navigation.replace('TimeslotDetail', { timeslotId: id });
    }
  }

  const localNow = options?.localNow ?? new Date();
  // A deep link can carry any text as the kind.
  const knownKind = kind && Object.hasOwn(KIND_DEFAULTS, kind) ? kind : 'pickup';
  const initialValues = source
    ? copyTimeslotValues(source, localNow)
    : createDefaultValues({ kind: knownKind, venueId, isRepeating }, localNow);
  return (
    <GameForm
      title={title}
      setup={{ mode: 'create', initialValues, source }}
      onSave={publishDraft}
    />
  );
}
