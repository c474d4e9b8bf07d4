import { Pressable } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useServices } from "@/contexts/ServicesContext";
import { shadows } from "@/styles/shadows";

export default function FloatingButton({ label, icon = "add", onPress }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playImpact();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      className="absolute bottom-4 right-4 min-h-[52px] flex-row items-center gap-2 rounded-full bg-brand pl-5 pr-6 active:opacity-80"
      style={shadows.floating}
    >
      <Icon name={icon} size={22} color="onBrand" />
      <AppText variant="heading" color="onBrand">
        {label}
      </AppText>
    </Pressable>
  );
}
