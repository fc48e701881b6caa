import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation';

import { organizeApi } from '../api';
import { buildSeriesRequest, pickChangedFields, type Draft } from '../form/draft';
import { FormPlaceholder } from '../form/FormPlaceholder';
import { readSeriesValues } from '../form/formValues';
import { GameForm } from '../form/GameForm';

export function EditSeriesScreen({ navigation, route }: ScreenProps<'EditSeries'>) {
  const { t } = useTranslation('organize');
  const { formatShortDate } = useFormatters();
  const { seriesId, fromTimeslotId } = route.params;
  const [updateSeries] = organizeApi.useUpdateSeriesMutation();
  const seriesQuery = organizeApi.useGetSeriesQuery({ seriesId });
  const timeslotQuery = organizeApi.useGetTimeslotQuery(
    fromTimeslotId ? { timeslotId: fromTimeslotId } : skipToken,
  );
  const series = seriesQuery.currentData;
  const fromTimeslot = timeslotQuery.currentData;

  if (!series || (fromTimeslotId && !fromTimeslot)) {
    const queries = [seriesQuery, timeslotQuery];
    return <FormPlaceholder title={t('form.editSeriesTitle')} queries={queries} />;
  }

  async function saveDraft(draft: Draft, initialDraft: Draft): Promise<void> {
    const changes = pickChangedFields(buildSeriesRequest(initialDraft), buildSeriesRequest(draft));
    // The game on which the form was opened may not have the series' currency.
    const currency = changes.priceMinor ? draft.currencyFields?.currency : changes.currency;
    const seriesUpdate = { ...changes, currency, fromTimeslotId };
    await updateSeries({ seriesId, seriesUpdate }).unwrap();
    showSuccess(t('form.saved'));
    navigation.popTo('SeriesDetail', { seriesId });
  }

  return (
    <GameForm
      title={t('form.editSeriesTitle')}
      setup={{
        mode: 'editSeries',
        initialValues: readSeriesValues(series, fromTimeslot),
        source: fromTimeslot ?? series,
      }}
      scopeMessage={
        fromTimeslot
          ? t('form.scopeFollowing', { date: formatShortDate(fromTimeslot.start) })
          : t('form.scopeAll')
      }
      moveMessage={t('form.moveMessage')}
      ownTimeslotIds={series.timeslots.map(({ id }) => id)}
      onSave={saveDraft}
    />
  );
}
