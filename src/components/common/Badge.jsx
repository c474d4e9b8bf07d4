import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { TONES } from "@/styles/tones";

export default function Badge({ label, tone = "neutral", icon, hasDot = false, className = "" }) {
  const { fillClassName, color } = TONES[tone];

  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-[9px] py-[3px] ${fillClassName} ${className}`}
    >
      {hasDot ? <Icon name="ellipse" size={7} color={color} /> : null}
      {icon ? <Icon name={icon} size={13} color={color} /> : null}
      <AppText variant="badge" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
