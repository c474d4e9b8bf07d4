import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` and the screen has the focus, Android's back action calls only `onBack`. */
export function useAndroidBack(isEnabled, onBack) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === "android";
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
