import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ChallengePlayer, ChallengeTeam } from '@/shared/api/generated';
import { getTint, radii } from '@/shared/theme';

import { getShortName } from '../roster';
import { DraggablePlayer } from './DraggablePlayer';
import { PlayerTile } from './PlayerTile';
import { TeamCard } from './TeamCard';
import { useTeamDrag } from './useTeamDrag';

const DRAG_PREVIEW_WIDTH = 170;
// The preview is offset above the pointer, so that the finger does not cover the name.
const DRAG_PREVIEW_STYLE = {
  position: 'absolute',
  top: -44,
  left: -DRAG_PREVIEW_WIDTH / 2,
  width: DRAG_PREVIEW_WIDTH,
  borderRadius: radii.control,
  boxShadow: `0 12px 24px ${getTint('black', 0.6)}`,
  pointerEvents: 'none',
} as const;

type TeamBoardProps = {
  teams: Omit<ChallengeTeam, 'id'>[];
  teamSize: number;
  header: ReactNode;
  onMove: (player: ChallengePlayer, teamIndex: number) => void;
  onPressPlayer: (player: ChallengePlayer) => void;
};

/** The teams in a scrolling column. Holding a player drags them to another team. */
export function TeamBoard({ teams, teamSize, header, onMove, onPressPlayer }: TeamBoardProps) {
  const { viewportRef, scrollViewProps, draggableProps, registerCard, drag } = useTeamDrag(onMove);
  const players = teams.flatMap((team) => team.players);

  function renderPlayer(player: ChallengePlayer) {
    return (
      <DraggablePlayer
        player={player}
        name={getShortName(player, players)}
        isDragged={player.id === drag?.player.id}
        onPress={onPressPlayer}
        {...draggableProps}
      />
    );
  }

  return (
    <View ref={viewportRef} collapsable={false} className="flex-1">
      <ScrollView {...scrollViewProps} contentContainerClassName="gap-3 px-gutter pb-6">
        {header}
        {teams.map((team, teamIndex) => (
          <TeamCard
            key={team.color}
            team={team}
            teamSize={teamSize}
            isDropTarget={
              teamIndex === drag?.targetIndex &&
              !team.players.some(({ id }) => id === drag.player.id)
            }
            renderPlayer={renderPlayer}
            ref={(cardView) => registerCard(teamIndex, cardView)}
          />
        ))}
      </ScrollView>
      {drag && (
        <Animated.View style={[DRAG_PREVIEW_STYLE, drag.previewPositionStyle]}>
          <PlayerTile
            player={drag.player}
            name={getShortName(drag.player, players)}
            appearance="preview"
          />
        </Animated.View>
      )}
    </View>
  );
}
