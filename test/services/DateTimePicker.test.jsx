import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import DateTimePicker from "@/services/device/DateTimePicker";

import { renderElement } from "../support/renderElement";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function getNativeProps() {
  const nativePicker =
    Platform.OS === "android" ? DateTimePickerAndroid.open : NativeDateTimePicker;
  return nativePicker.mock.lastCall[0];
}

async function openPicker(props) {
  const handleConfirm = jest.fn();
  const { user } = await renderElement(
    <DateTimePicker title="Start" onConfirm={handleConfirm} onClose={jest.fn()} {...props} />,
  );

  async function confirmInstant(instant) {
    await act(async () => getNativeProps().onValueChange({}, new Date(instant)));
    if (Platform.OS === "ios") await user.press(screen.getByRole("button", { name: "Done" }));
  }

  return { handleConfirm, confirmInstant };
}

test("opens at the initial time in Turkey's time zone", async () => {
  await openPicker({ mode: "time", initialValue: "09:40" });

  expect(getNativeProps().timeZoneName).toBe("Europe/Istanbul");
  expect(getNativeProps().value.toISOString()).toMatch(/T06:40/);
});

test("allows the whole of the minimum day", async () => {
  await openPicker({ mode: "date", initialValue: "2027-01-12", minimumKey: "2027-01-11" });

  expect(getNativeProps().minimumDate).toEqual(new Date("2027-01-11T00:00:00+03:00"));
});

test.each([
  ["date", "2027-01-12", "2027-01-15"],
  ["time", "09:00", "01:30"],
])("confirms the %s in Turkey time", async (mode, initialValue, expected) => {
  const { handleConfirm, confirmInstant } = await openPicker({ mode, initialValue });

  await confirmInstant("2027-01-14T22:30:00Z");

  expect(handleConfirm.mock.calls).toEqual([[expected]]);
});
