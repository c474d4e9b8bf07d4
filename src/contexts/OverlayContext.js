import { createContext } from "react";

/** The `{ setOverlay, removeOverlay }` functions of the nearest OverlayProvider. */
export const OverlayContext = createContext(null);
