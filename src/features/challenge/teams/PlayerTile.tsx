import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengePlayer } from '@/shared/api/generated';
import { SkillBars, Text } from '@/shared/components';

const APPEARANCE_CLASSES = {
  default: 'border-control bg-control',
  preview: 'border-lime bg-track',
  placeholder: 'border-dashed border-disabled bg-transparent',
};

type PlayerTileProps = {
  player: ChallengePlayer;
  name: string;
  /** A dragged player has a `preview` at the pointer and a `placeholder` in their team. */
  appearance?: keyof typeof APPEARANCE_CLASSES;
};

export function PlayerTile({
  player: { position, skill },
  name,
  appearance = 'default',
}: PlayerTileProps) {
  const { t } = useTranslation();
  return (
    <View className={`rounded-control border px-2.5 ${APPEARANCE_CLASSES[appearance]}`}>
      <View
        className={`min-h-[42px] flex-row items-center gap-1.5 ${appearance === 'placeholder' ? 'opacity-0' : 'opacity-100'}`}
      >
        <Text
          variant="caption"
          weight="semibold"
          color={position === 'GK' ? 'warning' : 'secondary'}
          className="min-w-[30px]"
        >
          {t(`positionShort.${position}`)}
        </Text>
        <Text variant="small" weight="medium" numberOfLines={1} className="flex-1">
          {name || t('formerPlayer')}
        </Text>
        <SkillBars skill={skill} />
      </View>
    </View>
  );
}
