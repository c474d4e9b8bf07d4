import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import OfflineBar from "@/components/common/OfflineBar";
import Screen from "@/components/common/Screen";
import MapSheet from "@/components/map/MapSheet";
import { GAP } from "@/styles/spacing";

const COLLAPSED_SHEET_HEIGHT = 84;
const HALF_SHEET_RATIO = 0.48;
// Fits the header, the presence switch and a PanelMessage with its button.
const MIN_HALF_SHEET_HEIGHT = 276;

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });

/**
 * A full-screen map with `controls` over its top and a sheet over its bottom. `renderMap(insets)`
 * receives the heights that those two cover. The remaining props are those of MapSheet.
 */
export default function MapLayout({ renderMap, controls, mapButton, ...sheetProps }) {
  const safeAreaInsets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [sheetArea, setSheetArea] = useState(null);
  const { y: top, height } = sheetArea ?? { y: 0, height: windowHeight };
  const halfHeight = Math.max((top + height) * HALF_SHEET_RATIO, MIN_HALF_SHEET_HEIGHT);
  const heights = {
    collapsed: COLLAPSED_SHEET_HEIGHT * Math.max(fontScale, 1),
    half: Math.min(halfHeight, height),
    full: height,
  };
  const bottom = Math.min(heights[sheetProps.size], heights.half);

  return (
    <Screen>
      {sheetArea ? renderMap({ top, bottom }) : null}
      <View
        className="gap-1 pb-2 pt-1"
        style={[styles.passThrough, { marginTop: Math.max(safeAreaInsets.top, GAP) }]}
      >
        {controls}
        <OfflineBar className="mx-4 rounded-field" />
      </View>
      <View
        className="flex-1"
        style={styles.passThrough}
        onLayout={(event) => setSheetArea(event.nativeEvent.layout)}
      >
        <View className="flex-1 items-end justify-end overflow-hidden" style={styles.passThrough}>
          {sheetProps.size === "full" ? null : <View className="m-4">{mapButton}</View>}
        </View>
        <MapSheet heights={heights} {...sheetProps} />
      </View>
    </Screen>
  );
}
