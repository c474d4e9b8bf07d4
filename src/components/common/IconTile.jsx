import { View } from "react-native";

import Icon from "@/components/common/Icon";
import { TONES } from "@/styles/tones";

export default function IconTile({ icon, tone = "neutral", className = "" }) {
  const { fillClassName, color } = TONES[tone];

  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${fillClassName} ${className}`}
    >
      <Icon name={icon} color={tone === "neutral" ? "foreground" : color} />
    </View>
  );
}
