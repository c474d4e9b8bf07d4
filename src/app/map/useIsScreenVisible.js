import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { selectIsAppVisible } from "@/store/visibilitySlice";

/** Returns whether the screen has the focus and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isAppVisible = useSelector(selectIsAppVisible);

  return isFocused && isAppVisible;
}
