import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ChallengePlayer, Position } from '@/shared/api/generated';
import { Button, Field, PositionChips, SkillPicker, TextField } from '@/shared/components';
import { useFormatters } from '@/shared/format';

const MAX_NAME_LENGTH = 40;
const DEFAULT_SKILL = 3;

export function WalkInForm({ onSubmit }: { onSubmit: (player: ChallengePlayer) => void }) {
  const { t } = useTranslation('challenge');
  const { formatSkill } = useFormatters();
  // A second tap while the sheet closes submits the same id, which adds nobody.
  const [id] = useState(randomUUID);
  const [name, setName] = useState('');
  const [position, setPosition] = useState<Position>('ANY');
  const [skill, setSkill] = useState(DEFAULT_SKILL);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const displayName = name.trim().replace(/\s+/g, ' ');

  function submitPlayer() {
    setIsSubmitted(true);
    if (displayName === '') return;
    Keyboard.dismiss();
    onSubmit({ id, userId: null, hostId: null, displayName, photoUrl: null, position, skill });
  }

  return (
    <>
      <TextField
        label={t('walkIn.name')}
        value={name}
        onChangeText={setName}
        error={isSubmitted && displayName === '' ? t('walkIn.nameRequired') : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label={t('walkIn.position')}>
        <PositionChips value={position} onChange={setPosition} />
      </Field>
      <Field label={t('walkIn.skill')} detail={formatSkill(skill)}>
        <SkillPicker min={skill} onPress={setSkill} />
      </Field>
      <Button className="mt-1" label={t('walkIn.add')} onPress={submitPlayer} />
    </>
  );
}
