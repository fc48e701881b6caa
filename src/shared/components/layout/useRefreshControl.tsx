import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/shared/theme';

/**
 * Return a pull-to-refresh control that spins until the result of `onRefresh` settles. `topInset`
 * is the height of the status bar, where the scroll view extends under it.
 */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  topInset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={topInset}
      tintColor={colors.lime}
      colors={[colors.lime]}
      progressBackgroundColor={colors.card}
    />
  );
}
