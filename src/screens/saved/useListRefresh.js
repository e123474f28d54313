import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { requestListSync } from '../../offline/accountSync';
import { useTheme } from '../../theme';

/**
 * Refreshes the lists and their stale venues when the screen gains focus, and everything on a pull.
 *
 * @param {ReturnType<typeof import('../../hooks/savedVenues').useSavedVenues>} savedVenues
 * @returns {import('react-native').RefreshControlProps}
 */
export function useListRefresh({ refreshStale, reloadAll }) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      requestListSync();
      refreshStale({ cancelRefetch: false });
    }, [refreshStale]),
  );

  async function onRefresh() {
    setRefreshing(true);
    await Promise.all([requestListSync(), reloadAll()]);
    setRefreshing(false);
  }

  return {
    refreshing,
    onRefresh,
    tintColor: colors.green,
    colors: [colors.green],
    progressBackgroundColor: colors.surface,
  };
}
