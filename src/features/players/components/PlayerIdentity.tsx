import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlayerProfile } from '@/shared/api/generated';
import { Avatar, PositionBadge, SkillBars, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';

export function PlayerIdentity({ player }: { player: PlayerProfile }) {
  const { t } = useTranslation();
  const { formatSkill } = useFormatters();
  return (
    <View className="items-center gap-2 pb-3 pt-1">
      <Avatar name={player.displayName} photoUrl={player.photoUrl} size={104} />
      <Text role="heading" variant="title" className="mt-1 text-center">
        {player.displayName}
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <PositionBadge position={player.position} />
        <Text variant="small" color="secondary" className="mr-2">
          {t(`position.${player.position}`)}
        </Text>
        <SkillBars skill={player.skill} />
        <Text variant="small" color="secondary">
          {formatSkill(player.skill)}
        </Text>
      </View>
    </View>
  );
}
