import { View } from 'react-native';

import type { PayoutQueueItem } from '@/shared/api/generated';
import { Avatar, Text } from '@/shared/components';

export function AccountHolder({ account, detail }: { account: PayoutQueueItem; detail: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar
        name={account.displayName || account.holderName}
        photoUrl={account.photoUrl}
        size={44}
      />
      <View className="flex-1">
        <Text weight="semibold">{account.holderName}</Text>
        <Text variant="small" color="secondary" selectable>
          {detail}
        </Text>
        {account.email !== null && (
          <Text variant="small" color="secondary" selectable>
            {account.email}
          </Text>
        )}
      </View>
    </View>
  );
}
