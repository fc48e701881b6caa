import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '@/shared/api';
import {
  EmptyState,
  Header,
  QueryPlaceholder,
  Screen,
  Skeleton,
  SkeletonCards,
  type QueryState,
} from '@/shared/components';

/** Venue detail while it loads, after it failed, or when the venue does not exist. */
export function VenuePlaceholderScreen({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  // A mistyped link has a malformed id.
  const isNotFound =
    hasErrorCode(query.error, 'venue_not_found') || hasErrorCode(query.error, 'validation_failed');
  const skeleton = (
    <View className="gap-3">
      <Skeleton className="h-36 rounded-card" />
      <Skeleton className="h-7 w-2/3 rounded-full" />
      <Skeleton className="mb-3 h-4 w-1/3 rounded-full" />
      <SkeletonCards count={2} />
    </View>
  );
  return (
    <Screen header={<Header />}>
      {isNotFound ? (
        <EmptyState
          icon="map-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{
            label: t('notFound.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
          }}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} errorTitle={t('loadFailed')} />
      )}
    </Screen>
  );
}
