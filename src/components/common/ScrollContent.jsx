import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRefreshControl } from "@/hooks/useRefreshControl";
import { GAP, GUTTER } from "@/styles/spacing";

/** The scrolling body of a screen. Set `hasBottomInset` when no footer or tab bar is under it. */
export default function ScrollContent({ onRefresh, hasBottomInset = false, children }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = GUTTER + (hasBottomInset ? insets.bottom : 0);

  return (
    <ScrollView
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: GAP,
        paddingHorizontal: GUTTER,
        paddingTop: GAP,
        paddingBottom,
      }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}
