import { useTranslation } from 'react-i18next';

import type { TimeslotCard } from '@/shared/api/generated';
import { Badge } from '@/shared/components';

const KIND_COLORS = { pickup: 'lime', tournament: 'cyan', sub_needed: 'orange' } as const;

type KindBadgeProps = { game: Pick<TimeslotCard, 'kind' | 'source' | 'capacity' | 'goingCount'> };

/** "Pickup", "Tournament", "Subs needed: 2" or "Imported". */
export function KindBadge({ game: { kind, source, capacity, goingCount } }: KindBadgeProps) {
  const { t } = useTranslation(['games', 'common']);
  if (source === 'imported') return <Badge label={t('card.imported')} color="violet" />;
  const label =
    kind === 'sub_needed' && capacity !== null
      ? t('card.subsNeeded', { count: capacity - goingCount })
      : t(`common:kind.${kind}`);
  return <Badge label={label} color={KIND_COLORS[kind]} />;
}
