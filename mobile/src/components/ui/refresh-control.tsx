import { type ReactElement, useState } from "react";
import {
  RefreshControl as NativeRefreshControl,
  type RefreshControlProps as NativeRefreshControlProps,
} from "react-native";

import { useTheme } from "@/theme/theme-context";

interface RefreshControlProps extends Omit<NativeRefreshControlProps, "refreshing" | "onRefresh"> {
  onRefresh: () => Promise<unknown>;
}

/** Spins from a pull until `onRefresh` settles, and never for a background refetch. */
export function RefreshControl({ onRefresh, ...props }: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <NativeRefreshControl
      // On Android the scroll view passes itself in as `children`, along with its `style`.
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
