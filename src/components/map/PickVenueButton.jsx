import { Pressable } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";

/** The button inside the venue field. With `isCompact`, it shows only its icon. */
export default function PickVenueButton({ label, isCompact, onPress }) {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="-mr-3.5 min-h-11 flex-row items-center gap-1.5 px-3.5 active:opacity-60"
    >
      <Icon name="map-outline" size={18} />
      {isCompact || isNarrowWindow ? null : <AppText variant="label">{label}</AppText>}
    </Pressable>
  );
}
