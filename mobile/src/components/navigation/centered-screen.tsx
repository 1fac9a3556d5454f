import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PAGE_PADDING } from "@/theme/layout";

/** A page with no header or tab bar, for a state that replaces the whole app. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: "center",
        paddingHorizontal: PAGE_PADDING,
        paddingTop: insets.top + PAGE_PADDING,
        paddingBottom: insets.bottom + PAGE_PADDING,
      }}
    >
      {children}
    </ScrollView>
  );
}
