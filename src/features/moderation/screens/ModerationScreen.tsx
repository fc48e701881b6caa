import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportTab } from '@/features/imports';
import { useSearchOrigin } from '@/features/map';
import { PayoutsTab } from '@/features/payouts';
import { SafetyTab } from '@/features/safety';
import { VenueSearchSheet } from '@/features/venues';
import { hasErrorCode, useRefetchOnScreenFocus, type TagType } from '@/shared/api';
import { EmptyState, Header, IconButton, Screen } from '@/shared/components';
import { joinDetails } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation';
import { useAppDispatch } from '@/state';

import { moderationApi } from '../api';
import { ScrollingTabs } from '../components/ScrollingTabs';
import { PendingVenuesTab, VenueClaimsTab, VenueReportsTab } from '../tabs/venueTabs';

const TABS = {
  new: PendingVenuesTab,
  reports: VenueReportsTab,
  verify: VenueClaimsTab,
  safety: SafetyTab,
  import: ImportTab,
  payouts: PayoutsTab,
};
const QUEUE_TAGS: TagType[] = ['Moderation', 'Feed', 'PayoutAccount', 'Payment'];
const COUNT_POLLING_INTERVAL_MS = 30_000;
const MAX_DISPLAYED_COUNT = 99;

type TabName = keyof typeof TABS;

function formatCount(count = 0): string | false {
  return count > 0 && (count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count));
}

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation(['moderation', 'common']);
  const dispatch = useAppDispatch();
  const { origin } = useSearchOrigin();
  const [tabName, setTabName] = useState<TabName>('new');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { data, error, refetch } = moderationApi.useGetModerationCountsQuery(undefined, {
    pollingInterval: COUNT_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  useRefetchOnScreenFocus(() => dispatch(moderationApi.util.invalidateTags(QUEUE_TAGS)));

  // A tab fetches its queue when it mounts, and its count must match.
  function selectTab(name: TabName) {
    setTabName(name);
    void refetch();
  }

  if (hasErrorCode(error, 'moderator_required')) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <EmptyState icon="lock-closed-outline" title={t('common:errors.moderator_required')} />
      </Screen>
    );
  }

  const counts: Partial<Record<TabName, number>> = {
    new: data?.pendingVenueCount,
    reports: data?.openReportCount,
    verify: data?.openClaimCount,
    safety: data?.openSafetyReportCount,
    payouts: data?.payoutRequestCount,
  };
  const options = (Object.keys(TABS) as TabName[]).map((name) => ({
    value: name,
    label: joinDetails(t(`tabs.${name}`), formatCount(counts[name])),
  }));
  const Tab = TABS[tabName];

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('title')}
          trailing={
            <IconButton
              icon="search-outline"
              label={t('findVenue')}
              onPress={() => setIsSearchOpen(true)}
            />
          }
        />
      }
    >
      <ScrollingTabs options={options} value={tabName} onChange={selectTab} />
      <Tab />
      <VenueSearchSheet
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        title={t('findVenue')}
        origin={origin}
        onSelect={({ id }) => {
          setIsSearchOpen(false);
          navigation.navigate('ModerateVenue', { venueId: id });
        }}
      />
    </Screen>
  );
}
