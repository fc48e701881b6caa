import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { useBottomInset } from './useBottomInset';

type FooterProps = {
  /** Buttons in a row. Give the main one `className="flex-1"`. */
  children?: ReactNode;
  /** A line above the buttons, such as the reason that one is disabled. */
  note?: string | null | false;
};

/** The sticky action bar. Pass it as `Screen`'s `footer`. */
export function Footer({ children, note }: FooterProps) {
  const bottomInset = useBottomInset();
  return (
    <View
      className="gap-2 border-t border-border bg-screen px-gutter pt-3"
      style={{ paddingBottom: Math.max(bottomInset, 12) }}
    >
      {note ? (
        <Text variant="small" color="secondary" className="text-center">
          {note}
        </Text>
      ) : null}
      {children ? <View className="flex-row gap-2">{children}</View> : null}
    </View>
  );
}
