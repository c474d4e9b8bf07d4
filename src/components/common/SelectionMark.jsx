import { View } from "react-native";

import Icon from "@/components/common/Icon";

const SHAPES = { radio: "rounded-full", checkbox: "rounded-md" };

/** The visual state of a radio button or checkbox. The parent carries the accessible state. */
export default function SelectionMark({ isSelected, role = "radio" }) {
  const fillClassName = isSelected ? "border-foreground bg-foreground" : "border-foreground-muted";

  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center border-[1.5px] ${SHAPES[role]} ${fillClassName}`}
    >
      {isSelected ? <Icon name="checkmark" size={15} color="onForeground" /> : null}
    </View>
  );
}
