import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components';

import { useGetUnreadNotificationCountQuery } from '../api';

export function NotificationBell({ variant }: Pick<ComponentProps<typeof IconButton>, 'variant'>) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useGetUnreadNotificationCountQuery().data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      variant={variant}
      label={count > 0 ? t('bellLabel', { count }) : t('title')}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
