import { useTranslation } from 'react-i18next';

import type { ChallengeState } from '@/shared/api/generated';
import { useSession } from '@/state';

import { findUserTeam, getMatchesUntilTurn } from '../selectors';

/** Return when the viewer's team plays, or null if they have no team or it is knocked out. */
export function useTurnText(state: ChallengeState): string | null {
  const { t } = useTranslation('challenge');
  const userTeam = findUserTeam(state, useSession()?.userId);
  const count = userTeam ? getMatchesUntilTurn(state, userTeam.id) : null;
  if (!userTeam || count === null) return null;
  const team = t(`team.${userTeam.color}`);
  if (count === 0) return t('tracker.youAreOn', { team });
  return count === 1
    ? t('tracker.youAreNext', { team })
    : t('tracker.youAreWaiting', { team, count });
}
