import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../controls/Chip';
import { POSITIONS, type PlayerPosition } from '../display/PositionBadge';

type PositionChipsProps = { value: PlayerPosition; onChange: (position: PlayerPosition) => void };

export function PositionChips({ value, onChange }: PositionChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {POSITIONS.map((position) => (
        <Chip
          key={position}
          role="radio"
          label={t(`position.${position}`)}
          isSelected={position === value}
          onPress={() => onChange(position)}
        />
      ))}
    </ChipGroup>
  );
}
