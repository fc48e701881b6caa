import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ChallengePlayer, ChallengeTeam } from '@/shared/api/generated';
import { getTint, radii } from '@/shared/theme';

import { getShortName } from '../roster';
import { DraggablePlayer } from './DraggablePlayer';
import { PlayerTile } from './PlayerTile';
import { TeamCard } from './TeamCard';
import { useTeamDrag } from './useTeamDrag';

const LIFTED_WIDTH = 170;
// The lifted tile rides above the finger, which would otherwise cover the name.
const LIFTED_STYLE = {
  position: 'absolute',
  top: -44,
  left: -LIFTED_WIDTH / 2,
  width: LIFTED_WIDTH,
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
  const {
    viewportRef,
    scrollViewRef,
    pointer,
    origin,
    draggedPlayer,
    targetIndex,
    startDrag,
    endDrag,
    recordScrollOffset,
    recordContentHeight,
    registerCard,
  } = useTeamDrag(onMove);
  const players = teams.flatMap((team) => team.players);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - origin.get().x },
      { translateY: pointer.get().y - origin.get().y },
      { rotate: '-3deg' },
    ],
  }));

  function renderPlayer(player: ChallengePlayer) {
    return (
      <DraggablePlayer
        player={player}
        name={getShortName(player, players)}
        isDragged={player.id === draggedPlayer?.id}
        pointer={pointer}
        onPress={onPressPlayer}
        onDragStart={startDrag}
        onDragEnd={endDrag}
      />
    );
  }

  return (
    <View ref={viewportRef} collapsable={false} className="flex-1">
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onScroll={(event) => recordScrollOffset(event.nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => recordContentHeight(height)}
        contentContainerClassName="gap-3 px-gutter pb-6"
      >
        {header}
        {teams.map((team, teamIndex) => (
          <TeamCard
            key={team.color}
            team={team}
            teamSize={teamSize}
            isDropTarget={
              teamIndex === targetIndex && !team.players.some(({ id }) => id === draggedPlayer?.id)
            }
            renderPlayer={renderPlayer}
            ref={(cardView) => registerCard(teamIndex, cardView)}
          />
        ))}
      </ScrollView>
      {draggedPlayer && (
        <Animated.View style={[LIFTED_STYLE, positionStyle]}>
          <PlayerTile
            player={draggedPlayer}
            name={getShortName(draggedPlayer, players)}
            appearance="lifted"
          />
        </Animated.View>
      )}
    </View>
  );
}
