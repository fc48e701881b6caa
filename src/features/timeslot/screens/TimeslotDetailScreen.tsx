import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ChallengeEntryCard } from '@/features/challenge';
import { OrganizerActions } from '@/features/organize';
import { hasErrorCode, useRefetchOnScreenFocus } from '@/shared/api';
import { EmptyState, Header, QueryPlaceholder, Screen, StaleDataNotice } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { useGetTimeslotQuery } from '../api';
import { BookingFooter } from '../components/BookingFooter';
import { CountsCard } from '../components/CountsCard';
import { GuestsCard } from '../components/GuestsCard';
import { ScheduleCard } from '../components/ScheduleCard';
import { ShareButton } from '../components/ShareButton';
import { StatusNotice } from '../components/StatusNotice';
import { TimeslotHero } from '../components/TimeslotHero';
import { TimeslotSkeleton } from '../components/TimeslotSkeleton';
import { TimeslotTabs } from '../components/TimeslotTabs';

const POLLING_INTERVAL_MS = 15_000;

export function TimeslotDetailScreen({ route, navigation }: ScreenProps<'TimeslotDetail'>) {
  const { t } = useTranslation('timeslot');
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const isFocused = useIsFocused();
  const query = useGetTimeslotQuery(
    { timeslotId: route.params.timeslotId },
    {
      pollingInterval: isFocused && isOnline ? POLLING_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );
  useRefetchOnScreenFocus(query.refetch);
  const timeslot = query.currentData;

  // A mistyped link has a malformed id.
  if (
    hasErrorCode(query.error, 'timeslot_not_found') ||
    hasErrorCode(query.error, 'validation_failed')
  ) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon="football-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{
            label: t('notFound.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Games' }),
          }}
        />
      </Screen>
    );
  }

  if (timeslot === undefined) {
    return (
      <Screen header={<Header />}>
        <StaleDataNotice query={query} isOnline={isOnline} />
        <QueryPlaceholder
          query={query}
          skeleton={<TimeslotSkeleton />}
          errorTitle={t('loadFailed')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header isOverlay trailing={<ShareButton timeslot={timeslot} />} />}
      hero={<TimeslotHero timeslot={timeslot} />}
      footer={<BookingFooter timeslot={timeslot} />}
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} isOnline={isOnline} />
      <StatusNotice
        timeslot={timeslot}
        fetchedAt={query.fulfilledTimeStamp}
        onHoldExpire={query.refetch}
      />
      <ScheduleCard timeslot={timeslot} />
      <CountsCard timeslot={timeslot} />
      <ChallengeEntryCard timeslot={timeslot} />
      <OrganizerActions timeslot={timeslot} />
      <GuestsCard timeslot={timeslot} />
      <TimeslotTabs timeslot={timeslot} onRevealPanel={() => scrollRef.current?.scrollToEnd()} />
    </Screen>
  );
}
