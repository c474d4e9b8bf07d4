import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** Counts `durationSeconds` down from the mount. It follows the clock through a background pause. */
export function useCountdown(durationSeconds) {
  const { clock } = useServices();
  const [startTime, setStartTime] = useState(() => clock.now());
  const [now, setNow] = useState(startTime);
  const remainingSeconds = Math.max(0, durationSeconds - Math.round((now - startTime) / 1000));
  const isFinished = remainingSeconds === 0;

  useEffect(() => {
    if (isFinished) return undefined;
    const intervalId = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(intervalId);
  }, [clock, isFinished]);

  function restart() {
    const restartTime = clock.now();
    setStartTime(restartTime);
    setNow(restartTime);
  }

  return { remainingSeconds, restart };
}
