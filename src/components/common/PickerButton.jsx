import { Pressable } from "react-native";

import PickerFrame from "@/components/common/PickerFrame";

/** A pressable PickerFrame whose accessible name is `label` and whose value is `valueLabel`. */
export default function PickerButton({ label, onPress, ...frameProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityValue={{ text: frameProps.valueLabel }}
      disabled={frameProps.disabled}
      onPress={onPress}
      className="active:opacity-70"
    >
      <PickerFrame {...frameProps} />
    </Pressable>
  );
}
