import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useTheme} from '../theme/useTheme';
import {useIsOnline} from './useIsOnline';

/** The indicator shows until the returned promise settles. A query's `refetch` fits. */
export type RefreshHandler = () => Promise<unknown>;

export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {brandColors, colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        // An offline refetch stays paused until the connection returns.
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshContent}
        tintColor={colors.textSecondary}
        colors={[brandColors.navy]}
      />
    )
  );
}
