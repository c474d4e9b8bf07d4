import { View } from "react-native";

function getBorderClassName({ isInvalid, isFocused }) {
  if (isInvalid) return "border-accent";
  return isFocused ? "border-foreground" : "border-outline-strong";
}

/** The bordered box of a form control. */
export default function FieldFrame({ isInvalid, isFocused, disabled, children }) {
  const borderClassName = getBorderClassName({ isInvalid, isFocused });
  const fillClassName = disabled ? "bg-surface-muted" : "bg-surface";

  return (
    <View
      className={`min-h-[50px] flex-row items-center gap-2 rounded-field border px-3.5 ${borderClassName} ${fillClassName}`}
    >
      {children}
    </View>
  );
}
