import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from './Badge';

export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD', 'ANY'] as const;

export type PlayerPosition = (typeof POSITIONS)[number];

export function PositionBadge({ position }: { position: PlayerPosition }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t(`position.${position}`)}>
      <Badge
        label={t(`positionShort.${position}`)}
        color={position === 'GK' ? 'warning' : 'secondary'}
      />
    </View>
  );
}
