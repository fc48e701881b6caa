import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

type HeaderProps = {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
  /** Translucent buttons, for a header over a `Hero`. */
  isOverlay?: boolean;
};

/** The header of a pushed screen. */
export function Header({
  title,
  leading = 'back',
  onBack,
  trailing,
  isOverlay = false,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-gutter py-2">
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={t(`actions.${leading}`)}
        variant={isOverlay ? 'overlay' : 'card'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-touch flex-row items-center justify-end gap-2">{trailing}</View>
    </View>
  );
}

type LargeHeaderProps = { title: string; subtitle?: ReactNode; trailing?: ReactNode };

/** The header of a tab. */
export function LargeHeader({ title, subtitle, trailing }: LargeHeaderProps) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-gutter py-2">
      <View className="flex-1 items-start">
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle}
      </View>
      {trailing}
    </View>
  );
}

/** A heading within a screen, with an optional action at its right. */
export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="mt-2 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
