import { View } from "react-native";

import AppText from "@/components/common/AppText";
import FieldError from "@/components/common/FieldError";

/** The label above a form control, and the error or hint under it. */
export default function FieldLayout({
  label,
  labelAccessory,
  error,
  hint,
  className = "",
  children,
}) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-end justify-between gap-3">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}
