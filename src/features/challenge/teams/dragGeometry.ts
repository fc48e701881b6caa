const EDGE_HEIGHT = 80;
const MAX_SCROLL_STEP = 12;
/** Half of the gap between two cards, so that a drop between them goes to the nearer. */
const DROP_TOLERANCE = 6;

export type VerticalBounds = { y: number; height: number };

/** Return how far to scroll in one frame: more as `pointerY` nears an edge of `viewport`. */
export function getScrollStep(pointerY: number, viewport: VerticalBounds): number {
  const getDepth = (distance: number) => Math.min(1, Math.max(0, 1 - distance / EDGE_HEIGHT));
  return (
    MAX_SCROLL_STEP *
    (getDepth(viewport.y + viewport.height - pointerY) - getDepth(pointerY - viewport.y))
  );
}

/** Return the index of the card in `cardBounds` that covers `contentY`, or null. */
export function findCardIndex(cardBounds: VerticalBounds[], contentY: number): number | null {
  const index = cardBounds.findIndex(
    ({ y, height }) => contentY >= y - DROP_TOLERANCE && contentY <= y + height + DROP_TOLERANCE,
  );
  return index === -1 ? null : index;
}
