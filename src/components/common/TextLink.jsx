import { Pressable } from "react-native";

import AppText from "@/components/common/AppText";

export default function TextLink({
  label,
  onPress,
  color = "foreground",
  isUnderlined = false,
  role = "link",
  className = "",
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full items-center justify-center active:opacity-60 ${className}`}
      {...pressableProps}
    >
      <AppText variant="label" color={color} className={isUnderlined ? "underline" : ""}>
        {label}
      </AppText>
    </Pressable>
  );
}
