import { useTranslation } from 'react-i18next';

import { getDaysFromToday, useFormatters } from '@/shared/format';

import { Notice } from './Notice';

type OfflineBannerProps = {
  /** When the data on screen was fetched, in epoch milliseconds. */
  updatedAt?: number;
  /** Replaces the default text. */
  message?: string;
  className?: string;
};

export function OfflineBanner({ updatedAt, message, className }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormatters();

  function getDefaultMessage(): string {
    if (updatedAt === undefined) return t('offline.banner');
    const time =
      getDaysFromToday(updatedAt) === 0 ? formatTime(updatedAt) : formatShortDate(updatedAt);
    return t('offline.bannerSince', { time });
  }

  return (
    <Notice
      tone="warning"
      className={className}
      icon="cloud-offline-outline"
      message={message ?? getDefaultMessage()}
    />
  );
}
