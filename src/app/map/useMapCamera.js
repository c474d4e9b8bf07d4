import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";

const VIEWPORT_DEBOUNCE_MS = 300;

/**
 * `camera` is where the app last sent the map: `defaultCamera`, which must be memoised, until the
 * first `moveCamera`. `viewport` is where the map has come to rest since.
 *
 * @param {import("@/utils/geography").Camera} defaultCamera
 */
export function useMapCamera(defaultCamera) {
  const [requestedCamera, setRequestedCamera] = useState(null);
  const [movement, setMovement] = useState(null);
  const camera = requestedCamera ?? defaultCamera;
  const onCameraChange = useDebouncedCallback(
    (to) => setMovement({ from: camera, to }),
    VIEWPORT_DEBOUNCE_MS,
  );

  return {
    camera,
    viewport: movement?.from === camera ? movement.to : camera,
    moveCamera: setRequestedCamera,
    onCameraChange,
  };
}
