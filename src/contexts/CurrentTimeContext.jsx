import { createContext, useContext, useEffect, useState } from "react";
import { AppState } from "react-native";

import { getDateKey } from "@/utils/turkeyTime";

const UPDATE_INTERVAL_MS = 60_000;

// Two contexts, so that consumers of the date do not re-render every minute.
const NowContext = createContext(null);
const TodayKeyContext = createContext(null);

/** Reads `clock.now()` every minute and whenever the app state changes. */
export function CurrentTimeProvider({ clock, children }) {
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const intervalId = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock]);

  return (
    <NowContext value={now}>
      <TodayKeyContext value={getDateKey(now)}>{children}</TodayKeyContext>
    </NowContext>
  );
}

/** @returns {Date} The current time, at most one minute old. */
export function useNow() {
  return useContext(NowContext);
}

/** @returns {string} The current date in Turkey, as `yyyy-MM-dd`. */
export function useTodayKey() {
  return useContext(TodayKeyContext);
}
