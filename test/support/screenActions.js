import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

export const findButton = (name) => screen.findByRole("button", { name });
export const queryButton = (name) => screen.queryByRole("button", { name });

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl("button", name);

export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

/** A fake API handler whose request stays pending. */
export const leavePending = () => new Promise(() => {});

/** Replaces the text of the field named `label`, and waits for the form's validation. */
export async function fillField(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
