import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * The `CellRendererComponent` of every FlashList. FlashList throws if a layout event arrives for an
 * index that the list has lost since (https://github.com/Shopify/flash-list/issues/2291), so events
 * go to the cell's current handler, and nowhere once it is unmounted.
 */
export default function ListCell({ ref, style, onLayout, children }) {
  const layoutHandler = useRef(null);

  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => layoutHandler.current?.(event)}>
      {children}
    </View>
  );
}
