import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useGetTimeslotQuery,
  type ChallengePlayer,
  type ChallengeState,
} from '@/shared/api/generated';
import { Divider, Icon, PlayerRow, Sheet, showSuccess, Text } from '@/shared/components';

import { WalkInForm } from '../components/WalkInForm';
import { getSmallestTeam } from '../engine';
import { getRoster } from '../roster';
import type { ChallengeActions } from '../sync';

type LatePlayerSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  timeslotId: string;
  state: ChallengeState;
  actions: ChallengeActions;
};

/** Adds an attendee who was not checked in, or a walk-in, to the smallest team. */
export function LatePlayerSheet({
  isOpen,
  onClose,
  timeslotId,
  state,
  actions,
}: LatePlayerSheetProps) {
  const { t } = useTranslation('challenge');
  const { data: timeslot } = useGetTimeslotQuery({ timeslotId });
  const playingIds = state.teams.flatMap(({ players }) => players.map(({ id }) => id));
  const absentPlayers = timeslot
    ? getRoster(timeslot).filter(({ id }) => !playingIds.includes(id))
    : [];

  function addPlayer(player: ChallengePlayer) {
    if (!isOpen) return;
    const team = t(`team.${getSmallestTeam(state).color}`);
    if (actions.addPlayer(player))
      showSuccess(t('menu.playerJoined', { name: player.displayName, team }));
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('menu.latePlayer')}>
      <Text color="secondary">{t('menu.latePlayerDetail')}</Text>
      {absentPlayers.length > 0 && (
        <>
          <View>
            {absentPlayers.map((player) => (
              <PlayerRow
                key={player.id}
                name={player.displayName}
                photoUrl={player.photoUrl}
                position={player.position}
                skill={player.skill}
                trailing={<Icon name="add-circle" size={26} color="lime" />}
                onPress={() => addPlayer(player)}
              />
            ))}
          </View>
          <Divider />
          <Text role="heading" variant="heading">
            {t('walkIn.title')}
          </Text>
        </>
      )}
      <WalkInForm onSubmit={addPlayer} />
    </Sheet>
  );
}
