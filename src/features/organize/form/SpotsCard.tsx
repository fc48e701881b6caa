import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Field,
  SkillPicker,
  Stepper,
  Text,
  TextButton,
  TextField,
  Toggle,
} from '@/shared/components';
import { useFormatters } from '@/shared/format';

import { MAX_CAPACITY, MIN_CAPACITY, type Draft } from './draft';
import { ErrorLine } from './ErrorLine';
import { toggleSkill } from './formValues';
import type { GameFormState } from './useGameForm';

function FreeReason({ reason }: { reason: NonNullable<Draft['freeReason']> }) {
  const { t } = useTranslation('organize');
  const navigation = useNavigation();
  return (
    <View className="-mt-1.5 flex-row items-center gap-3">
      <Text variant="caption" color="secondary" className="flex-1">
        {t(`errors.${reason}`)}
      </Text>
      {reason === 'price_needs_payout_account' && (
        <TextButton
          label={t('form.setUpPayouts')}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      )}
    </View>
  );
}

export function SpotsCard({ form }: { form: GameFormState }) {
  const { t } = useTranslation(['organize', 'common']);
  const { formatSkill } = useFormatters();
  const { draft, errors, setup, setValues } = form;
  const { skillMin, skillMax, freeReason, currencyFields } = draft;
  const isSubNeeded = draft.kind === 'sub_needed';
  // On an existing game the organizer joins and leaves like any player.
  const canChoosePlaying = setup.mode !== 'editTimeslot';
  const canCountOrganizer = isSubNeeded && (canChoosePlaying || draft.isOrganizerPlaying);

  function describeSkillRange(): string {
    if (skillMin === 1 && skillMax === 5) return t('common:skillRange.all');
    if (skillMin === skillMax) return formatSkill(skillMin);
    return t('form.skillRange', { min: formatSkill(skillMin), max: formatSkill(skillMax) });
  }

  function changeSkill(skill: number): void {
    const [min, max] = toggleSkill(draft, skill);
    setValues({ skillMin: min, skillMax: max });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-end gap-3">
        <Stepper
          label={t(isSubNeeded ? 'form.subs' : 'form.players')}
          value={draft.playerCount}
          min={canCountOrganizer ? MIN_CAPACITY - 1 : MIN_CAPACITY}
          max={MAX_CAPACITY}
          onChange={(playerCount) => setValues({ playerCount })}
          className="flex-1"
        />
        <TextField
          label={t('form.price')}
          detail={freeReason ? undefined : currencyFields?.currency}
          placeholder={t('common:free')}
          value={freeReason ? '' : draft.price}
          onChangeText={(price) => setValues({ price })}
          editable={!freeReason}
          keyboardType={currencyFields?.currencyDecimals === 0 ? 'number-pad' : 'decimal-pad'}
          returnKeyType="done"
          maxLength={16}
          className="flex-1"
        />
      </View>
      <ErrorLine message={errors.playerCount?.message ?? errors.price?.message} />
      {freeReason && <FreeReason reason={freeReason} />}
      <Field label={t('form.level')} detail={describeSkillRange()}>
        <SkillPicker min={skillMin} max={skillMax} onPress={changeSkill} />
      </Field>
      {canChoosePlaying && (
        <View className="-mb-1.5">
          <Toggle
            label={t('form.playing')}
            description={draft.playerCount < MIN_CAPACITY ? t('form.playingRequired') : undefined}
            value={draft.isOrganizerPlaying}
            onChange={(isOrganizerPlaying) => setValues({ isOrganizerPlaying })}
            isDisabled={draft.playerCount < MIN_CAPACITY}
          />
        </View>
      )}
    </Card>
  );
}
