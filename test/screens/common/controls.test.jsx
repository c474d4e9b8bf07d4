import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, Platform } from "react-native";

import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import PillButton from "@/components/common/PillButton";
import SelectField from "@/components/common/SelectField";
import TextField from "@/components/common/TextField";
import UserRow from "@/components/common/UserRow";
import { useFormatters } from "@/hooks/useFormatters";

import { buildUserSummary } from "../../fixtures/users";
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

test("a user without reviews is shown as a new member", async () => {
  await renderElement(<UserRow user={buildUserSummary({ ratingAvg: null, ratingCount: 0 })} />);

  expect(screen.getByText("New member")).toBeOnTheScreen();
});

test("a deleted user is shown as a former member without a rating", async () => {
  await renderElement(<UserRow user={buildUserSummary({ deleted: true, fullName: null })} />);

  expect(screen.getByText("Former member")).toBeOnTheScreen();
  expect(screen.queryByText("4.9")).toBeNull();
});

test("the app bar shows the offline bar when the connection is lost", async () => {
  const { setOnline } = await renderElement(<AppBar title="Jobs" />);

  await setOnline(false);

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test("a relative date is updated when the app returns on the next day", async () => {
  function StartTime() {
    return <AppText>{useFormatters().formatDateTime("2027-01-12T06:40:00Z")}</AppText>;
  }
  AppState.addEventListener.mockClear();
  const { services } = await renderElement(<StartTime />);

  services.clock.setTime(new Date("2027-01-12T07:00:00+03:00"));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
  );

  expect(screen.getByText("Today 09:40")).toBeOnTheScreen();
});
