import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveChallengeCard, useLiveChallengeIds } from '@/features/challenge';
import { NotificationBell } from '@/features/notifications';
import { useRefetchOnScreenFocus } from '@/shared/api';
import type { MyGamesScope } from '@/shared/api/generated';
import {
  EmptyState,
  LargeHeader,
  Screen,
  SegmentedControl,
  StaleDataNotice,
  type ButtonProps,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { useMyGamePages } from '../api';
import { GameList } from '../components/GameList';
import { useStartGameAction } from '../useStartGameAction';

const SCOPES: MyGamesScope[] = ['upcoming', 'organizing', 'past'];
const EMPTY_ICONS = {
  upcoming: 'calendar-outline',
  organizing: 'megaphone-outline',
  past: 'trophy-outline',
} as const;

function MyGameList({ scope }: { scope: MyGamesScope }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useMyGamePages({ scope });
  useRefetchOnScreenFocus(query.refetch);
  const liveChallengeIds = useLiveChallengeIds().filter(
    (id) =>
      scope === 'upcoming' ||
      (scope === 'organizing' && query.items?.some((game) => game.id === id)),
  );
  const startGameAction = useStartGameAction();
  const findGameAction: ButtonProps = {
    label: t('myGames.findGame'),
    icon: 'search',
    onPress: () => navigation.navigate('Tabs', { screen: 'Games' }),
  };

  return (
    <>
      <View className="px-gutter">
        <StaleDataNotice query={query} isOnline={isOnline} className="mb-3" />
      </View>
      <GameList
        games={query.items}
        variant="own"
        header={
          liveChallengeIds.length > 0 &&
          liveChallengeIds.map((id) => <LiveChallengeCard key={id} timeslotId={id} />)
        }
        query={query}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[scope]}
            title={t(`myGames.${scope}.emptyTitle`)}
            message={t(`myGames.${scope}.emptyMessage`)}
            action={scope === 'organizing' ? startGameAction : findGameAction}
          />
        }
      />
    </>
  );
}

export function MyGamesScreen() {
  const { t } = useTranslation('games');
  const [scope, setScope] = useState<MyGamesScope>('upcoming');
  return (
    <Screen
      isScrollable={false}
      header={<LargeHeader title={t('myGames.title')} trailing={<NotificationBell />} />}
    >
      <View className="px-gutter pb-3 pt-1">
        <SegmentedControl
          options={SCOPES.map((value) => ({ value, label: t(`myGames.${value}.tab`) }))}
          value={scope}
          onChange={setScope}
        />
      </View>
      {/* The key keeps one scope's games from showing while another's load. */}
      <MyGameList key={scope} scope={scope} />
    </Screen>
  );
}
