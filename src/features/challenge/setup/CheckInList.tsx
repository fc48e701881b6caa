import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengePlayer } from '@/shared/api/generated';
import {
  Button,
  Card,
  Icon,
  IconButton,
  PlayerRow,
  Sheet,
  Text,
  TextButton,
} from '@/shared/components';

import { WalkInForm } from '../components/WalkInForm';
import { MAX_PLAYER_COUNT } from '../engine';
import type { ChallengeDraft } from './draftSlice';

type CheckInListProps = {
  roster: ChallengePlayer[];
  draft: ChallengeDraft;
  onChange: (changes: Partial<ChallengeDraft>) => void;
};

export function CheckInList({
  roster,
  draft: { checkedInIds, walkIns },
  onChange,
}: CheckInListProps) {
  const { t } = useTranslation('challenge');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const rosterIds = roster.map(({ id }) => id);
  const checkedInCount = rosterIds.filter((id) => checkedInIds.includes(id)).length;
  const isEveryoneCheckedIn = checkedInCount === roster.length;
  const total = roster.length + walkIns.length;
  const getOtherWalkIns = (player: ChallengePlayer) => walkIns.filter(({ id }) => id !== player.id);

  function togglePlayer(playerId: string) {
    const otherIds = checkedInIds.filter((id) => id !== playerId);
    onChange({
      checkedInIds: checkedInIds.includes(playerId) ? otherIds : [...otherIds, playerId],
      lineups: null,
    });
  }

  function addWalkIn(player: ChallengePlayer) {
    onChange({ walkIns: [...getOtherWalkIns(player), player], lineups: null });
    setIsFormOpen(false);
  }

  return (
    <>
      <View className="mt-1 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading" className="shrink">
          {t('setup.whoIsHere')}{' '}
          <Text variant="heading" color="secondary">
            {t('setup.checkedInCount', { count: checkedInCount + walkIns.length, total })}
          </Text>
        </Text>
        {roster.length > 0 && (
          <TextButton
            label={t(isEveryoneCheckedIn ? 'setup.clearAll' : 'setup.checkInAll')}
            onPress={() =>
              onChange({ checkedInIds: isEveryoneCheckedIn ? [] : rosterIds, lineups: null })
            }
          />
        )}
      </View>
      <Card padding="rows">
        {total === 0 && (
          <Text variant="small" color="secondary" className="py-3 text-center">
            {t('setup.emptyRoster')}
          </Text>
        )}
        {roster.map(({ id, displayName, photoUrl, position, skill }) => {
          const isChecked = checkedInIds.includes(id);
          return (
            <PlayerRow
              key={id}
              name={displayName}
              photoUrl={photoUrl}
              position={position}
              skill={skill}
              isChecked={isChecked}
              leading={
                <Icon
                  name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                  size={26}
                  color={isChecked ? 'lime' : 'secondary'}
                />
              }
              onPress={() => togglePlayer(id)}
            />
          );
        })}
        {walkIns.map((player) => (
          <PlayerRow
            key={player.id}
            name={player.displayName}
            subtitle={t('walkIn.badge')}
            position={player.position}
            skill={player.skill}
            leading={
              <View className="-mx-[9px]">
                <IconButton
                  variant="plain"
                  icon="remove-circle"
                  color="errorText"
                  label={t('walkIn.remove', { name: player.displayName })}
                  onPress={() => onChange({ walkIns: getOtherWalkIns(player), lineups: null })}
                />
              </View>
            }
          />
        ))}
        {total < MAX_PLAYER_COUNT && (
          <Button
            className="my-2"
            variant="secondary"
            size="small"
            icon="person-add-outline"
            label={t('walkIn.open')}
            onPress={() => setIsFormOpen(true)}
          />
        )}
      </Card>
      <Sheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} title={t('walkIn.title')}>
        <WalkInForm onSubmit={addWalkIn} />
      </Sheet>
    </>
  );
}
