import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { Icon, Text, type IconName } from '@/shared/components';

import { CreateSheet } from './CreateSheet';
import type { TabRoutes } from './features';

type TabName = keyof TabRoutes;

const TAB_ICONS = {
  Map: 'map',
  Games: 'football',
  MyGames: 'calendar',
  Profile: 'person',
} as const satisfies Record<TabName, IconName>;

function TabButton({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('navigation');
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'lime' : 'secondary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // The label keeps its size. With large text, iOS enlarges it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-70"
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: 11 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('navigation');
  const { haptics } = useAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const tabButtons = state.routes.map(({ key, name }, index) => (
    <TabButton
      key={key}
      name={name as TabName}
      isSelected={index === state.index}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        navigation.navigate(name);
      }}
    />
  ));

  return (
    <View
      role="tablist"
      className="flex-row items-center border-t border-card bg-tabBar pt-1"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {tabButtons.slice(0, 2)}
      <Pressable
        role="button"
        aria-label={t('create.open')}
        onPress={() => {
          haptics.playSelection();
          setIsSheetOpen(true);
        }}
        className="mx-1 h-14 w-14 items-center justify-center rounded-full bg-lime active:opacity-80"
      >
        <Icon name="add" size={30} color="onAccent" />
      </Pressable>
      {tabButtons.slice(2)}
      <CreateSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
