import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressButton } from "./screenActions";

/** Chooses `optionLabel` in the SelectField named `label`, under either platform preset. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === "ios") await pressButton(label);

  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  const items = picker.props.children;
  const index = items.findIndex(({ props }) => props.label === optionLabel);
  if (index === -1) throw new Error(`SelectField "${label}" has no option "${optionLabel}".`);
  await act(async () => fireEvent(picker, "valueChange", items[index].props.value, index));

  if (Platform.OS === "ios") await pressButton("Done");
}

/** Sets the DateTimeField named `label` to `value`, as `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(label, value) {
  await pressButton(label);
  fireEvent.changeText(screen.getByLabelText(label), value);
  await pressButton("Done");
}
