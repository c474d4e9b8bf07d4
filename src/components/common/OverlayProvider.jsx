import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import ToastHost from "@/components/common/ToastHost";
import { OverlayContext } from "@/contexts/OverlayContext";

const ENTERING_ANIMATION = FadeIn.duration(150);
const EXITING_ANIMATION = FadeOut.duration(150);

/**
 * Draws sheets, dialogs and toasts above `children`; screen readers reach only the topmost overlay.
 * A native Modal is not used: on iOS it covers toasts, and a second modal or a share sheet cannot
 * be presented while it is being dismissed.
 */
export default function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState(() => new Map());
  const overlayActions = useMemo(
    () => ({
      setOverlay: (id, content) => setOverlays((current) => new Map(current).set(id, content)),
      removeOverlay: (id) =>
        setOverlays((current) => new Map([...current].filter(([key]) => key !== id))),
    }),
    [],
  );

  return (
    <OverlayContext value={overlayActions}>
      <View className="flex-1" collapsable={false} aria-hidden={overlays.size > 0}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <Animated.View
          key={id}
          style={StyleSheet.absoluteFill}
          entering={ENTERING_ANIMATION}
          exiting={EXITING_ANIMATION}
          aria-hidden={index < overlays.size - 1}
        >
          {content}
        </Animated.View>
      ))}
      <ToastHost />
    </OverlayContext>
  );
}
