import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/shared/components';
import { useIsOnline } from '@/state';

/** Return the "Start a game" button of an empty state. */
export function useStartGameAction(): ButtonProps {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return {
    label: t('empty.startGame'),
    icon: 'add',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('CreateTimeslot'),
  };
}
