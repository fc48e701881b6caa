import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAdapters } from '@/adapters';
import type { ChallengePlayer } from '@/shared/api/generated';

import { findCardIndex, getScrollStep, type VerticalBounds } from './dragGeometry';

const FRAME_INTERVAL_MS = 16;

export type Point = { x: number; y: number };

/**
 * Track one player dragged over a scrolling column of team cards. `pointer` and `origin`, the
 * viewport's corner, are in window coordinates.
 */
export function useTeamDrag(onDrop: (player: ChallengePlayer, teamIndex: number) => void) {
  const { haptics } = useAdapters();
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const cardViewsRef = useRef<(View | null)[]>([]);
  const layoutRef = useRef({
    viewport: { y: 0, height: 0 },
    scrollOffset: 0,
    contentHeight: 0,
    cards: [] as VerticalBounds[],
  });
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const [draggedPlayer, setDraggedPlayer] = useState<ChallengePlayer | null>(null);
  const [targetIndex, setTargetIndex] = useState<number | null>(null);

  const previewPositionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - origin.get().x },
      { translateY: pointer.get().y - origin.get().y },
      { rotate: '-3deg' },
    ],
  }));

  function findTargetIndex(): number | null {
    const { viewport, scrollOffset, cards } = layoutRef.current;
    const viewportY = Math.min(viewport.height, Math.max(0, pointer.get().y - viewport.y));
    return findCardIndex(cards, viewportY + scrollOffset);
  }

  const handleDragFrame = useEffectEvent(() => {
    const { viewport, scrollOffset, contentHeight } = layoutRef.current;
    const step = getScrollStep(pointer.get().y, viewport);
    if (step !== 0) {
      const y = Math.max(0, Math.min(contentHeight - viewport.height, scrollOffset + step));
      layoutRef.current.scrollOffset = y;
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
    setTargetIndex(findTargetIndex());
  });

  // A stationary pointer at an edge sends no events, so a timer drives the scrolling.
  useEffect(() => {
    if (!draggedPlayer) return;
    const timer = setInterval(handleDragFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedPlayer]);

  function startDrag(player: ChallengePlayer) {
    viewportRef.current?.measure((_x, _y, _width, height, pageX, pageY) => {
      layoutRef.current.viewport = { y: pageY, height };
      origin.set({ x: pageX, y: pageY });
      cardViewsRef.current.forEach((cardView, teamIndex) => {
        cardView?.measure((_cardX, _cardY, _cardWidth, cardHeight, _cardPageX, cardPageY) => {
          const y = cardPageY - pageY + layoutRef.current.scrollOffset;
          layoutRef.current.cards[teamIndex] = { y, height: cardHeight };
        });
      });
    });
    haptics.playImpact();
    setDraggedPlayer(player);
  }

  function endDrag(player: ChallengePlayer, isReleased: boolean) {
    const teamIndex = isReleased ? findTargetIndex() : null;
    setDraggedPlayer(null);
    setTargetIndex(null);
    if (teamIndex !== null) onDrop(player, teamIndex);
  }

  function registerCard(teamIndex: number, cardView: View | null) {
    cardViewsRef.current[teamIndex] = cardView;
  }

  const scrollHandlers: ScrollViewProps = {
    scrollEventThrottle: FRAME_INTERVAL_MS,
    onScroll: ({ nativeEvent }) => {
      layoutRef.current.scrollOffset = nativeEvent.contentOffset.y;
    },
    onContentSizeChange: (_width, height) => {
      layoutRef.current.contentHeight = height;
    },
  };

  return {
    viewportRef,
    scrollViewProps: { ref: scrollViewRef, ...scrollHandlers },
    draggableProps: { pointer, onDragStart: startDrag, onDragEnd: endDrag },
    registerCard,
    drag: draggedPlayer && { player: draggedPlayer, targetIndex, previewPositionStyle },
  };
}
