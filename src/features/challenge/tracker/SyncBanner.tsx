import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useIsStable } from './useIsStable';

/** A socket that is still opening, or that reconnects at once, shows no banner. */
const DISCONNECT_BANNER_DELAY_MS = 3000;

type SyncBannerProps = { isConnected: boolean; canWrite: boolean; pendingCount: number };

export function SyncBanner({ isConnected, canWrite, pendingCount }: SyncBannerProps) {
  const { t } = useTranslation('challenge');
  const isOnline = useIsOnline();
  const isConnectionStable = useIsStable(isConnected, DISCONNECT_BANNER_DELAY_MS);
  if (isOnline && (isConnected || !isConnectionStable)) return null;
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
