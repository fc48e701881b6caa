import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { VenueDetail } from '@/shared/api/generated';
import { IconButton, showError } from '@/shared/components';

export function ShareVenueButton({ venue: { name, shareUrl } }: { venue: VenueDetail }) {
  const { t } = useTranslation(['venues', 'common']);
  const { share } = useAdapters();
  return (
    <IconButton
      variant="overlay"
      icon="share-outline"
      label={t('common:actions.share')}
      onPress={() =>
        void share
          .shareText({ message: t('shareMessage', { name }), url: shareUrl })
          .catch(showError)
      }
    />
  );
}
