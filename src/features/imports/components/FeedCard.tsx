import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeedDetail } from '@/shared/api/generated';
import { Badge, Button, Card, IconButton, showError, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { importsApi } from '../api';
import { FeedRunSummary } from './FeedRunSummary';

const STATUS_COLORS = {
  running: 'cyan',
  paused: 'secondary',
  failing: 'error',
  active: 'success',
} as const;

function getFeedStatus(feed: FeedDetail): keyof typeof STATUS_COLORS {
  if (feed.isRunning) return 'running';
  if (feed.isPaused) return 'paused';
  return feed.lastRun?.errorCode ? 'failing' : 'active';
}

export function FeedCard({ feed }: { feed: FeedDetail }) {
  const { t } = useTranslation('imports');
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [runFeed] = importsApi.useRunFeedMutation();
  const [pauseFeed] = importsApi.usePauseFeedMutation();
  const [resumeFeed] = importsApi.useResumeFeedMutation();
  const status = getFeedStatus(feed);
  const { id: feedId, lastRun } = feed;
  const togglePause = feed.isPaused ? resumeFeed : pauseFeed;

  return (
    <Card>
      <View role="group" aria-label={feed.name} className="gap-3">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text weight="semibold">{feed.name}</Text>
            <Text variant="small" color="secondary">
              {lastRun
                ? t('lastRun', { time: formatRelativeTime(lastRun.finishedAt) })
                : t('neverRun')}
            </Text>
          </View>
          <Badge label={t(`status.${status}`)} color={STATUS_COLORS[status]} />
        </View>
        {lastRun && <FeedRunSummary run={lastRun} />}
        <View className="flex-row items-center gap-2">
          <Button
            label={t('actions.run')}
            icon="refresh"
            variant="secondary"
            size="small"
            className="flex-1"
            isLoading={feed.isRunning}
            isDisabled={!isOnline}
            onPress={() => runFeed({ feedId }).unwrap().catch(showError)}
          />
          <IconButton
            label={t(feed.isPaused ? 'actions.resume' : 'actions.pause')}
            icon={feed.isPaused ? 'play' : 'pause'}
            variant="control"
            isDisabled={!isOnline}
            onPress={() => void togglePause({ feedId }).unwrap().catch(showError)}
          />
          <IconButton
            label={t('actions.edit')}
            icon="create-outline"
            variant="control"
            onPress={() => navigation.navigate('EditFeed', { feedId })}
          />
        </View>
      </View>
    </Card>
  );
}
