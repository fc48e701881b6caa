import { useTranslation } from 'react-i18next';

import {
  useGetServerConfigQuery,
  type NotificationCategory,
  type NotificationSettings,
} from '@/shared/api/generated';
import {
  Card,
  Header,
  Notice,
  QueryBoundary,
  Screen,
  SectionHeader,
  showError,
  Text,
  Toggle,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { useGetNotificationSettingsQuery, useUpdateNotificationSettingsMutation } from '../api';
import { PushPermissionCard } from '../components/PushPermissionCard';
import { usePushPermission } from '../hooks/usePushPermission';

const GAME_CATEGORIES: NotificationCategory[] = ['spots', 'game_changes', 'reminders', 'chat'];
const OTHER_CATEGORIES: NotificationCategory[] = ['followed_venues', 'venue_decisions', 'payments'];

function SettingsToggles({ settings }: { settings: NotificationSettings }) {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const { data: config } = useGetServerConfigQuery();
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  function saveSettings(changes: Partial<NotificationSettings>) {
    updateSettings({ notificationSettings: { ...settings, ...changes } })
      .unwrap()
      .catch(showError);
  }

  function renderToggle(category: NotificationCategory) {
    const otherCategories = settings.mutedCategories.filter((muted) => muted !== category);
    return (
      <Toggle
        key={category}
        label={t(`categories.${category}.label`)}
        description={t(`categories.${category}.description`)}
        value={!settings.mutedCategories.includes(category)}
        isDisabled={!isOnline}
        onChange={(isEnabled) =>
          saveSettings({
            mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
          })
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('settings.games')} />
      <Card className="gap-3">{GAME_CATEGORIES.map(renderToggle)}</Card>
      <SectionHeader title={t('settings.other')} />
      <Card className="gap-3">{OTHER_CATEGORIES.map(renderToggle)}</Card>
      {config?.isMailEnabled && (
        <Card>
          <Toggle
            label={t('settings.mail')}
            description={t('settings.mailDescription')}
            value={settings.isMailEnabled}
            isDisabled={!isOnline}
            onChange={(isMailEnabled) => saveSettings({ isMailEnabled })}
          />
        </Card>
      )}
      <Text variant="small" color="secondary" className="px-1">
        {t('settings.inboxHint')}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation(['notifications', 'common']);
  const isOnline = useIsOnline();
  const { isSupported } = usePushPermission();
  const settingsQuery = useGetNotificationSettingsQuery();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      {!isOnline && <Notice tone="warning" message={t('common:offline.actionDisabled')} />}
      {isSupported === false && <Notice tone="neutral" message={t('settings.pushUnavailable')} />}
      <PushPermissionCard />
      <QueryBoundary query={settingsQuery}>
        {(settings) => <SettingsToggles settings={settings} />}
      </QueryBoundary>
    </Screen>
  );
}
