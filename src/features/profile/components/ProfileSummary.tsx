import { View } from 'react-native';

import type { Me } from '@/shared/api/generated';
import { Avatar, PositionBadge, SkillBars, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';

export function ProfileSummary({ me }: { me: Me }) {
  const { formatSkill } = useFormatters();
  return (
    <View className="mb-1 flex-row items-center gap-4">
      <Avatar name={me.displayName} photoUrl={me.photoUrl} size={80} />
      <View className="flex-1 gap-1">
        <Text variant="title" numberOfLines={2}>
          {me.displayName}
        </Text>
        {me.homeCity && (
          <Text variant="small" color="secondary">
            {me.homeCity.name}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-2">
          <PositionBadge position={me.position} />
          <SkillBars skill={me.skill} />
          <Text variant="small" color="secondary">
            {formatSkill(me.skill)}
          </Text>
        </View>
      </View>
    </View>
  );
}
