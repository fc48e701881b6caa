import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';

export function MembersOnlyState({ onViewGame }: { onViewGame?: () => void }) {
  const { t } = useTranslation('chat');
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('membersOnly.title')}
      message={t('membersOnly.message')}
      action={onViewGame && { label: t('membersOnly.action'), onPress: onViewGame }}
    />
  );
}
