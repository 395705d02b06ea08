import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../styles/colors';

/** A list's `refreshControl`. It spins for a pull only, never for a background refresh. */
export function PullToRefresh({ onRefresh, ...propsFromScrollView }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceControl}
      {...propsFromScrollView}
    />
  );
}
