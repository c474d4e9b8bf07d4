import { screen } from "@testing-library/react-native";

import AppBar from "@/components/common/AppBar";

import { renderElement } from "../../support/renderElement";

test("the app bar shows the offline bar when the connection is lost", async () => {
  const { setOnline } = await renderElement(<AppBar title="Jobs" />);

  await setOnline(false);

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});
