import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { TONES } from "@/styles/tones";
import { getInitials } from "@/utils/turkishText";
import { isDeletedUser } from "@/utils/userFormatters";

const DIAMETERS = { small: 24, compact: 32, medium: 44, large: 64, xlarge: 84 };
const AVATAR_TONES = ["accent", "info", "warning", "success"];
const FONT_SIZE_RATIO = 0.38;

/** Maps a name to a stable tone, so that a user has the same colour on every screen. */
function getAvatarTone(fullName) {
  const checksum = Array.from(fullName).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

export default function InitialsAvatar({ user, size = "medium", className = "" }) {
  const fullName = isDeletedUser(user) ? null : user.fullName;
  const { fillClassName, color } = TONES[fullName ? getAvatarTone(fullName) : "neutral"];
  const diameter = DIAMETERS[size];
  const fontSize = Math.round(diameter * FONT_SIZE_RATIO);

  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${fillClassName} ${className}`}
      style={{ width: diameter, height: diameter }}
    >
      {fullName ? (
        <AppText
          weight="semibold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: diameter }}
        >
          {getInitials(fullName)}
        </AppText>
      ) : (
        <Icon name="person" size={diameter / 2} color={color} />
      )}
    </View>
  );
}
