import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import AppText from "@/components/common/AppText";
import { useFormatters } from "@/hooks/useFormatters";

import { renderElement } from "../../support/renderElement";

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
