import { useTranslation } from 'react-i18next';

import { GameRowsCard } from '@/features/games';
import type { DashboardTimeslot } from '@/shared/api/generated';
import { joinDetails, useFormatters } from '@/shared/format';

export function WeekGames({ games }: { games: DashboardTimeslot[] }) {
  const { t } = useTranslation(['manager', 'common', 'games']);
  const { formatMoney } = useFormatters();

  function describeGame(game: DashboardTimeslot): string | undefined {
    if (game.status === 'cancelled') return undefined;
    return joinDetails(
      game.priceMinor
        ? t('taken', { amount: formatMoney(game.takingsMinor, game) })
        : t('common:free'),
      game.waitlistCount > 0 && t('games:card.waitlistCount', { count: game.waitlistCount }),
      game.interestedCount > 0 && t('games:card.interestedCount', { count: game.interestedCount }),
      game.isRepeating && t('repeatsWeekly'),
    );
  }

  return <GameRowsCard games={games} describeGame={describeGame} />;
}
