import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteMeMutation } from '@/shared/api/generated';
import {
  ConfirmSheet,
  IconTile,
  Notice,
  showError,
  showSuccess,
  Text,
  type SheetProps,
} from '@/shared/components';
import { signedOut, useAppDispatch, useIsOnline } from '@/state';

const CONSEQUENCES = [
  { key: 'games', icon: 'calendar-outline' },
  { key: 'spots', icon: 'football-outline' },
  { key: 'data', icon: 'person-outline' },
  { key: 'payments', icon: 'receipt-outline' },
] as const;

export function DeleteAccountSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation(['profile', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [deleteMe] = useDeleteMeMutation();

  async function deleteAccount() {
    await deleteMe().unwrap();
    showSuccess(t('delete.done'));
    dispatch(signedOut());
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      cancelLabel={t('delete.cancel')}
      isDestructive
      isConfirmDisabled={!isOnline}
      onConfirm={() => deleteAccount().catch(showError)}
    >
      {CONSEQUENCES.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconTile icon={icon} color="secondary" size={36} />
          <Text variant="small" className="flex-1">
            {t(`delete.${key}`)}
          </Text>
        </View>
      ))}
      {!isOnline && <Notice tone="warning" message={t('common:offline.actionDisabled')} />}
    </ConfirmSheet>
  );
}
