import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Sheet } from './Sheet';

export type ConfirmSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet. A returned promise keeps the button busy. */
  onConfirm: () => unknown;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text color="secondary">{message}</Text>
      {children}
      <View className="mt-2 gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
