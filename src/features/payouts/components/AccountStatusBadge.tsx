import { useTranslation } from 'react-i18next';

import type { PayoutAccountStatus } from '@/shared/api/generated';
import { Badge } from '@/shared/components';

const STATUS_COLORS = { pending: 'warning', active: 'success', rejected: 'error' } as const;

export function AccountStatusBadge({ status }: { status: PayoutAccountStatus }) {
  const { t } = useTranslation('payouts');
  return <Badge color={STATUS_COLORS[status]} label={t(`status.${status}`)} />;
}
