import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ChallengePlayer } from '@/shared/api/generated';

import { PlayerTile } from './PlayerTile';
import type { Point } from './useTeamDrag';

const LONG_PRESS_MS = 220;

type DraggablePlayerProps = {
  player: ChallengePlayer;
  name: string;
  isDragged: boolean;
  pointer: SharedValue<Point>;
  onPress: (player: ChallengePlayer) => void;
  onDragStart: (player: ChallengePlayer) => void;
  /** `isReleased` is false when the system cancelled the gesture. */
  onDragEnd: (player: ChallengePlayer, isReleased: boolean) => void;
};

export function DraggablePlayer({
  player,
  name,
  isDragged,
  pointer,
  onPress,
  onDragStart,
  onDragEnd,
}: DraggablePlayerProps) {
  const { t } = useTranslation('challenge');
  const handleStart = () => onDragStart(player);
  const handleEnd = (isReleased: boolean) => onDragEnd(player, isReleased);
  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ absoluteX, absoluteY }) => {
      'worklet';
      pointer.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(handleStart);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      pointer.set({ x: absoluteX, y: absoluteY });
    })
    .onEnd((_event, isReleased) => {
      'worklet';
      scheduleOnRN(handleEnd, isReleased);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={t('teams.movePlayer', { name: player.displayName })}
          onPress={() => onPress(player)}
          className="active:opacity-70"
        >
          <PlayerTile
            player={player}
            name={name}
            appearance={isDragged ? 'placeholder' : 'default'}
          />
        </Pressable>
      </View>
    </GestureDetector>
  );
}
