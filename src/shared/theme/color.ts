import { colors, type ColorName } from './tokens';

/** The opacity of the background behind text of the same color, as on a badge. */
const TINT_OPACITY = 0.13;

/** Return the token `color` as `#RRGGBBAA`, with `opacity` from 0 to 1. */
export function getTint(color: ColorName, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return `${colors[color]}${alpha.toString(16).padStart(2, '0')}`;
}
