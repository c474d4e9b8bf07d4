import { act, renderHook } from "@testing-library/react-native";
import { Platform } from "react-native";

import { useMapboxStyle } from "@/services/device/useMapboxStyle";

const STYLE_URL = "mapbox://styles/mapbox/light-v11";
const STYLE_TIMEOUT_MS = 10_000;

jest.useFakeTimers();

test("replaces a style that times out on Android only", () => {
  const { result } = renderHook(useMapboxStyle);

  act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

  expect(result.current).toMatchObject(
    Platform.select({ android: { styleJSON: expect.any(String) }, ios: { styleURL: STYLE_URL } }),
  );
});

test("keeps a style that loads before the timeout", () => {
  const { result } = renderHook(useMapboxStyle);
  act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS - 1));

  result.current.onDidFinishLoadingStyle();
  act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

  expect(result.current.styleURL).toBe(STYLE_URL);
});
