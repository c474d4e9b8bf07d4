import { renderHook } from "@testing-library/react-native";

import { useIsScreenVisible } from "@/app/map/useIsScreenVisible";
import { useLiveRefresh } from "@/app/map/useLiveRefresh";

jest.mock("@/app/map/useIsScreenVisible", () => ({ useIsScreenVisible: jest.fn() }));
jest.useFakeTimers();

function renderVisibleQuery() {
  const refetch = jest.fn();
  useIsScreenVisible.mockReturnValue(true);
  const { rerender } = renderHook(() => useLiveRefresh({ refetch }));
  refetch.mockClear();
  return { refetch, rerender };
}

test("refetches every 30 seconds while the screen is visible", () => {
  const { refetch } = renderVisibleQuery();

  jest.advanceTimersByTime(60_000);

  expect(refetch).toHaveBeenCalledTimes(2);
});

test("stops refetching when the screen is hidden", () => {
  const { refetch, rerender } = renderVisibleQuery();
  useIsScreenVisible.mockReturnValue(false);
  rerender();

  jest.advanceTimersByTime(60_000);

  expect(refetch).not.toHaveBeenCalled();
});
