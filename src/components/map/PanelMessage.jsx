import { View } from "react-native";

import AppText from "@/components/common/AppText";
import IconTile from "@/components/common/IconTile";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

/** An empty or error state that fits the half-height map sheet. */
export default function PanelMessage({ icon, title, message, children }) {
  const isShortWindow = useIsShortWindow();

  return (
    <View className={`items-center gap-2 px-4 ${isShortWindow ? "py-2.5" : "py-4"}`}>
      {isShortWindow ? null : <IconTile icon={icon} />}
      <View className="max-w-full">
        <AppText variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText variant="caption" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
