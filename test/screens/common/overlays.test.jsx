import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";

import OptionSheet from "@/components/common/OptionSheet";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import TextField from "@/components/common/TextField";
import { useDisclosure } from "@/hooks/useDisclosure";

import { renderScreen } from "../../support/renderScreen";

function DigitSheetScreen() {
  const sheet = useDisclosure();
  const [digits, setDigits] = useState("");

  return (
    <>
      <PillButton label="Open" onPress={sheet.open} />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close} title="Reminder">
        <TextField
          label="Minutes"
          value={digits}
          onChange={(text) => setDigits(text.replace(/\D/g, ""))}
        />
      </Sheet>
    </>
  );
}

async function openSheet() {
  const view = await renderScreen(DigitSheetScreen);
  await view.user.press(screen.getByRole("button", { name: "Open" }));
  return view;
}

const querySheet = () => screen.queryByRole("heading", { name: "Reminder" });

describe("Sheet", () => {
  test("hides the screen behind it from screen readers", async () => {
    await openSheet();

    expect(querySheet()).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
  });

  test("closes with its Close button", async () => {
    const { user } = await openSheet();

    await user.press(screen.getByRole("button", { name: "Close" }));

    expect(querySheet()).toBeNull();
  });

  test("closes when another screen opens", async () => {
    const { navigationRef } = await openSheet();

    await act(async () => navigationRef.navigate("Fees"));

    expect(querySheet()).toBeNull();
  });

  test("keeps its text fields controlled by the screen", async () => {
    const { user } = await openSheet();

    await user.type(screen.getByLabelText("Minutes"), "4x5y");

    expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("45");
  });

  if (Platform.OS === "android") {
    test("closes on Android back and consumes the event", async () => {
      const addListener = jest.spyOn(BackHandler, "addEventListener");
      await openSheet();
      const [, handleBackPress] = addListener.mock.lastCall;

      const isConsumed = await act(async () => handleBackPress());

      expect(isConsumed).toBe(true);
      expect(querySheet()).toBeNull();
    });
  }
});

describe("OptionSheet with a long list", () => {
  const labels = ["İzmir", ...Array.from({ length: 12 }, (_, index) => `City ${index}`)];
  const options = labels.map((label) => ({ value: label, label }));

  async function searchOptions(query) {
    const { user } = await renderScreen(function CitySheetScreen() {
      return (
        <OptionSheet
          isVisible
          title="City"
          options={options}
          onChange={jest.fn()}
          onClose={jest.fn()}
        />
      );
    });
    await user.paste(screen.getByRole("searchbox"), query);
  }

  test("finds a Turkish name typed in ASCII capitals", async () => {
    await searchOptions("IZM");

    expect(screen.getByRole("radio")).toHaveAccessibleName("İzmir");
  });

  test("says when nothing matches", async () => {
    await searchOptions("Berlin");

    expect(screen.getByText("Nothing matches your search.")).toBeOnTheScreen();
  });
});
