import { useTranslation } from 'react-i18next';

import type { VenueStatus } from '@/shared/api/generated';
import { Badge, type BadgeProps } from '@/shared/components';

const APPEARANCES = {
  pending: { color: 'warning' },
  approved: { color: 'success' },
  verified: { color: 'cyan', icon: 'checkmark-circle' },
  rejected: { color: 'error' },
} satisfies Record<VenueStatus, Omit<BadgeProps, 'label'>>;

export function VenueStatusBadge({ status }: { status: VenueStatus }) {
  const { t } = useTranslation('venues');
  return <Badge label={t(`status.${status}`)} {...APPEARANCES[status]} />;
}
