import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useTheme} from '../theme';

/** Returns the pull-to-refresh element for `query`. It spins for a pull, not for a background refetch. */
export function useRefreshControl(query) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    // RTK Query throws on the refetch of a skipped query.
    if (query.isUninitialized) {
      return;
    }
    setIsRefreshing(true);
    try {
      await query.refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return query ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQuery}
      tintColor={colors.textTertiary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
