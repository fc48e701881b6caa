import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { Notice, TextButton } from '@/shared/components';

import type { PositionFailure } from './useDevicePositionRequest';

export function PositionFailureNotice({ failure }: { failure: PositionFailure }) {
  const { t } = useTranslation('map');
  const { linking } = useAdapters();
  return (
    <Notice
      tone="warning"
      icon="navigate-outline"
      message={t(`location.${failure}`)}
      trailing={
        <TextButton
          label={t('location.openSettings')}
          color="primary"
          onPress={() => void linking.openSettings()}
        />
      }
    />
  );
}
