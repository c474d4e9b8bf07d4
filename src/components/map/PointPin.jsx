import { View } from "react-native";

import Icon from "@/components/common/Icon";

/** Marks an exact point. The frame is twice the glyph's height, so the tip is at its centre. */
export default function PointPin({ label }) {
  return (
    <View accessible role="img" aria-label={label} className="h-20 w-10">
      <Icon name="location" size={40} color="accent" />
    </View>
  );
}
