import { renderHook } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { useFocusedInputScroll } from "@/hooks/useFocusedInputScroll";

test("scrolls to the focused input's label when the keyboard animation ends", () => {
  const scrollView = { getInnerViewRef: jest.fn(), scrollTo: jest.fn() };
  const input = { measureLayout: (contentView, onSuccess) => onSuccess(0, 200) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  const { result } = renderHook(useFocusedInputScroll);
  result.current.current = scrollView;
  const [, listener] = KeyboardEvents.addListener.mock.calls.find(
    ([eventName]) => eventName === "keyboardDidShow",
  );

  listener();

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 168 });
});
