import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useTheme } from "@/contexts/ThemeContext";

const MATERIAL_ICON_NAMES = new Set(["gavel", "bank", "scale-balance"]);

/** A decorative glyph, hidden from screen readers. `color` is a palette token. */
export default function Icon({ name, size = 20, color = "foreground" }) {
  const { colors } = useTheme();
  const IconSet = MATERIAL_ICON_NAMES.has(name) ? MaterialCommunityIcons : Ionicons;

  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />;
}
