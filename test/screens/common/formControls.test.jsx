import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import PillButton from "@/components/common/PillButton";
import SelectField from "@/components/common/SelectField";
import TextField from "@/components/common/TextField";

import { selectOption } from "../../support/fieldActions";
import { renderElement } from "../../support/renderElement";

const CITY_OPTIONS = [
  { value: "06", label: "Ankara" },
  { value: "35", label: "İzmir" },
];

test("a loading button ignores presses", async () => {
  const handlePress = jest.fn();
  const { user } = await renderElement(<PillButton label="Save" isLoading onPress={handlePress} />);

  await user.press(screen.getByRole("button", { name: "Save", busy: true }));

  expect(handlePress).not.toHaveBeenCalled();
});

test("a text field passes on pasted text that exceeds maxLength", async () => {
  const handleChange = jest.fn();
  const { user } = await renderElement(
    <TextField label="Title" value="" maxLength={3} onChange={handleChange} />,
  );

  await user.paste(screen.getByLabelText("Title"), "Duruşma");

  expect(handleChange).toHaveBeenCalledWith("Duruşma");
  expect(screen.getByLabelText("Title")).not.toHaveProp("maxLength");
});

if (Platform.OS === "ios") {
  test("a text field announces its error to VoiceOver", async () => {
    await renderElement(<TextField label="Fee" value="" error="Enter a fee." />);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      "Enter a fee.",
      { queue: true },
    );
  });

  test("a text field labels the toolbar button of the number pad", async () => {
    await renderElement(
      <TextField label="Fee" value="" inputMode="decimal" returnKeyType="next" />,
    );

    expect(screen.getByLabelText("Fee")).toHaveProp("inputAccessoryViewButtonLabel", "Next");
  });
}

test("a select field reports the value of the chosen option", async () => {
  const handleChange = jest.fn();
  await renderElement(
    <SelectField label="City" value="" options={CITY_OPTIONS} onChange={handleChange} />,
  );

  await selectOption("City", "İzmir");

  expect(handleChange.mock.calls).toEqual([["35"]]);
});

test("a select field does not report its current value again", async () => {
  const handleChange = jest.fn();
  await renderElement(
    <SelectField label="City" value="06" options={CITY_OPTIONS} onChange={handleChange} />,
  );

  await selectOption("City", "Ankara");

  expect(handleChange).not.toHaveBeenCalled();
});
