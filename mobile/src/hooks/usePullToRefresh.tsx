import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRuntime } from '../runtime/RuntimeProvider';
import { syncSnapshot } from '../sync/snapshotSync';
import { useTheme } from '../theme/ThemeProvider';

/** Returns a list's `refreshControl`. It refetches the snapshot and runs `refreshScreenData`. */
export function usePullToRefresh(
  refreshScreenData?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([syncSnapshot(runtime), refreshScreenData?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
