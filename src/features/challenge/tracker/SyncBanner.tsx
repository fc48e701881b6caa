import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useIsSettled } from '../useIsSettled';

/** A socket that is still opening, or that reconnects at once, is not worth a banner. */
const RECONNECT_GRACE_MILLISECONDS = 3000;

type SyncBannerProps = { isConnected: boolean; canWrite: boolean; pendingCount: number };

export function SyncBanner({ isConnected, canWrite, pendingCount }: SyncBannerProps) {
  const { t } = useTranslation('challenge');
  const isOnline = useIsOnline();
  const isConnectionSettled = useIsSettled(isConnected, RECONNECT_GRACE_MILLISECONDS);
  if (isOnline && (isConnected || !isConnectionSettled)) return null;
  if (!canWrite) return <OfflineBanner message={t('tracker.offlineViewer')} />;
  return (
    <OfflineBanner
      message={
        pendingCount > 0
          ? t('tracker.offlinePending', { count: pendingCount })
          : t('tracker.offline')
      }
    />
  );
}
