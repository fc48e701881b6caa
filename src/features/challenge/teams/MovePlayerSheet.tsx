import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengePlayer, ChallengeTeam } from '@/shared/api/generated';
import { IconTile, ListRow, Sheet } from '@/shared/components';

import { getSkillSum } from '../balance/costs';
import { TeamShirt } from '../components/TeamShirt';

type MovePlayerSheetProps = {
  isOpen: boolean;
  player: ChallengePlayer;
  teams: Omit<ChallengeTeam, 'id'>[];
  teamSize: number;
  /** `isFirst` puts the player at the front of the team in place of the back. */
  onMove: (teamIndex: number, options: { isFirst: boolean }) => void;
  onClose: () => void;
};

/** The tap alternative to dragging. It also chooses a team's substitutes. */
export function MovePlayerSheet({
  isOpen,
  player,
  teams,
  teamSize,
  onMove,
  onClose,
}: MovePlayerSheetProps) {
  const { t } = useTranslation('challenge');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('teams.movePlayer', { name: player.displayName })}
    >
      <View>
        {teams.map(({ color, players }, teamIndex) => {
          const playerIndex = players.findIndex(({ id }) => id === player.id);
          if (playerIndex === -1) {
            return (
              <ListRow
                key={color}
                leading={<TeamShirt color={color} size={40} />}
                title={t(`team.${color}`)}
                subtitle={t('teams.moveSummary', {
                  count: players.length,
                  skill: getSkillSum(players),
                })}
                onPress={() => onMove(teamIndex, { isFirst: false })}
              />
            );
          }
          if (players.length <= teamSize) return null;
          const isSubstitute = playerIndex >= teamSize;
          return (
            <ListRow
              key={color}
              leading={<IconTile icon="swap-vertical" color={color} />}
              title={t(isSubstitute ? 'teams.makeStarter' : 'teams.makeSubstitute')}
              subtitle={t(`team.${color}`)}
              onPress={() => onMove(teamIndex, { isFirst: isSubstitute })}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
