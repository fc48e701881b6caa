import { useTranslation } from 'react-i18next';

import type { TimeslotCard } from '@/shared/api/generated';

/** Return the game's title, or a name for its kind if it has none. */
export function useGameTitle({ title, kind }: Pick<TimeslotCard, 'title' | 'kind'>): string {
  const { t } = useTranslation('games');
  return title || t(`defaultTitle.${kind}`);
}
