import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, OfflineBanner, Sheet } from '@/shared/components';
import { useIsOnline } from '@/state';

const ACTIONS = [
  { name: 'pickup', icon: 'football-outline' },
  { name: 'sub_needed', icon: 'swap-horizontal' },
  { name: 'tournament', icon: 'trophy-outline' },
  { name: 'venue', icon: 'location-outline' },
] as const;

export function CreateSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation(['navigation', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function openForm(name: (typeof ACTIONS)[number]['name']): void {
    onClose();
    if (name === 'venue') navigation.navigate('AddVenue');
    else navigation.navigate('CreateTimeslot', { kind: name });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('create.title')}>
      {!isOnline && <OfflineBanner message={t('common:offline.actionDisabled')} />}
      <View>
        {ACTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`create.${name}.title`)}
            subtitle={t(`create.${name}.subtitle`)}
            isDisabled={!isOnline}
            onPress={() => openForm(name)}
          />
        ))}
      </View>
    </Sheet>
  );
}
