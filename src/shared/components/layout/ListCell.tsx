import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentPropsWithRef<typeof View> & { index?: number };

/**
 * FlashList's cell, which always calls its current `onLayout`. A layout event can arrive after a
 * row above was removed, and the earlier handler would then throw on an index past the list's end.
 */
export function ListCell({ onLayout, index: _index, ...viewProps }: ListCellProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  });
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
