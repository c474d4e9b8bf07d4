import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";

/**
 * Returns a scroll view's `refreshControl`, or undefined without `onRefresh`. It spins only after
 * a pull, until the promise of `onRefresh` settles, so a background refetch never shifts the list.
 */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.foregroundMuted}
      colors={[colors.foreground]}
      progressBackgroundColor={colors.surface}
    />
  );
}
