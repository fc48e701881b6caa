import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Stepper, Toggle } from '@/shared/components';

import { MIN_CAPACITY } from './draft';
import type { GameFormState } from './useGameForm';

const LEAD_MINUTE_CHOICES = [60, 120, 360, 720, 1440, 2880];
const DEFAULT_MINIMUM_RATIO = 0.8;

function MinimumFields({ form, minPlayers }: { form: GameFormState; minPlayers: number }) {
  const { t } = useTranslation('organize');
  const { draft, errors, setup, setValues } = form;
  const choices = [
    ...new Set([...LEAD_MINUTE_CHOICES, setup.initialValues.minPlayersLeadMinutes]),
  ].sort((first, second) => first - second);

  function formatLeadTime(minutes: number): string {
    if (minutes % 1440 === 0) return t('form.days', { count: minutes / 1440 });
    if (minutes % 60 === 0) return t('form.hours', { count: minutes / 60 });
    return t('form.minutes', { count: minutes });
  }

  return (
    <View className="gap-3 pb-1">
      <Stepper
        label={t('form.minPlayers')}
        value={minPlayers}
        min={MIN_CAPACITY}
        max={draft.capacity}
        onChange={(value) => setValues({ minPlayers: value })}
        error={errors.minPlayers?.message}
      />
      <Stepper
        label={t('form.leadTime')}
        value={choices.indexOf(draft.minPlayersLeadMinutes)}
        min={0}
        max={choices.length - 1}
        formatValue={() => formatLeadTime(draft.minPlayersLeadMinutes)}
        onChange={(index) => setValues({ minPlayersLeadMinutes: choices[index] })}
        error={errors.minPlayersLeadMinutes?.message}
      />
    </View>
  );
}

export function OptionsCard({ form }: { form: GameFormState }) {
  const { t } = useTranslation('organize');
  const { draft, setValues } = form;
  const defaultMinimum = Math.max(Math.round(draft.capacity * DEFAULT_MINIMUM_RATIO), MIN_CAPACITY);
  return (
    <Card className="gap-3">
      <Toggle
        label={t('form.guests')}
        description={t('form.guestsDescription')}
        value={draft.allowsGuests}
        onChange={(allowsGuests) => setValues({ allowsGuests })}
      />
      <Divider />
      <Toggle
        label={t('form.linkOnly')}
        description={t('form.linkOnlyDescription')}
        value={draft.isLinkOnly}
        onChange={(isLinkOnly) => setValues({ isLinkOnly })}
      />
      <Divider />
      <Toggle
        label={t('form.minimum')}
        description={t('form.minimumDescription')}
        value={draft.minPlayers !== null}
        onChange={(hasMinimum) => setValues({ minPlayers: hasMinimum ? defaultMinimum : null })}
      />
      {draft.minPlayers !== null && <MinimumFields form={form} minPlayers={draft.minPlayers} />}
    </Card>
  );
}
