import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useStartPresenceMutation } from "@/store/mapApi";

const REFUSAL_CODES = ["position_unavailable", "position_approximate", "too_far_from_venue"];
// Without the "precise location" permission, both systems report a radius of over a kilometre.
const MAX_PRECISE_ACCURACY_METERS = 1000;

/** `refusal` is the last failure that concerns the user's position: `{ code, distanceMeters? }`. */
export function useStartPresence({ onSuccess }) {
  const { location } = useServices();
  const [postPresence] = useStartPresenceMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const [refusal, setRefusal] = useState(null);

  async function postCurrentPosition(input) {
    const position = await location.getCurrentPosition().catch(() => undefined);
    if (!position) return { error: { code: "position_unavailable" } };

    const { lat, lng, accuracyMeters } = position;
    const result = await postPresence({ ...input, lat, lng });
    const isTooFar = result.error?.code === "too_far_from_venue";
    return isTooFar && accuracyMeters > MAX_PRECISE_ACCURACY_METERS
      ? { error: { ...result.error, code: "position_approximate" } }
      : result;
  }

  function startPresence(input) {
    setRefusal(null);
    runMutation(() => postCurrentPosition(input), {
      onSuccess,
      silentCodes: REFUSAL_CODES,
      onError: (error) => setRefusal(REFUSAL_CODES.includes(error.code) ? error : null),
    });
  }

  return { startPresence, isStarting: isRunning, refusal };
}
