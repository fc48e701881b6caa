import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ImportTab } from '@/features/imports';
import { useSearchOrigin } from '@/features/map';
import { PayoutsTab } from '@/features/payouts';
import { VenueSearchSheet } from '@/features/venues';
import { hasErrorCode, useRefetchOnScreenFocus } from '@/shared/api';
import { EmptyState, Header, IconButton, Screen, SegmentedControl } from '@/shared/components';
import { joinDetails } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation';

import { moderationApi } from '../api';
import { PendingVenuesTab, VenueClaimsTab, VenueReportsTab } from '../tabs/venueTabs';

const TABS = {
  new: PendingVenuesTab,
  reports: VenueReportsTab,
  verify: VenueClaimsTab,
  import: ImportTab,
  payouts: PayoutsTab,
};
const MAX_SHOWN_COUNT = 99;

type TabName = keyof typeof TABS;

function formatCount(count = 0): string | false {
  return count > 0 && (count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count));
}

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation(['moderation', 'common']);
  const { origin } = useSearchOrigin();
  const [tabName, setTabName] = useState<TabName>('new');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { data, error, refetch } = moderationApi.useGetModerationCountsQuery();
  useRefetchOnScreenFocus(refetch);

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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="mb-1 shrink-0 grow-0"
        contentContainerClassName="grow px-gutter pt-1"
      >
        <View className="grow">
          <SegmentedControl options={options} value={tabName} onChange={setTabName} />
        </View>
      </ScrollView>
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
