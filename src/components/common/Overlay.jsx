import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useId, useLayoutEffect } from "react";
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OverlayContext } from "@/contexts/OverlayContext";
import { getKeyboardOverlap } from "@/styles/spacing";

/**
 * Shows `children` over a scrim in the OverlayProvider, above the keyboard, while it is mounted.
 * Pressing the scrim, Android back and leaving the screen all call `onClose`.
 *
 * @param {{ alignment: "center" | "flex-end", onClose: () => void, children: React.ReactNode }} props
 */
export default function Overlay({ alignment, onClose, children }) {
  const id = useId();
  const { setOverlay, removeOverlay } = useContext(OverlayContext);
  const navigation = useContext(NavigationContext);
  const keyboardOverlap = getKeyboardOverlap(useSafeAreaInsets());
  const requestClose = useEffectEvent(() => onClose());

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id, removeOverlay]);

  useLayoutEffect(() => {
    setOverlay(
      id,
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-keyboardOverlap}
        style={{ flex: 1, justifyContent: alignment }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="bg-scrim"
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>,
    );
  }, [id, setOverlay, alignment, keyboardOverlap, onClose, children]);

  useEffect(() => navigation?.addListener("blur", () => requestClose()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return null;
}
