import { useRef, useState } from "react";

import { useTheme } from "@/contexts/ThemeContext";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";
import { offsetPoint, projectPoint } from "@/utils/geography";

import { getSurfaceStyle } from "./mapSurface";

const DRAG_THRESHOLD = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

/** Stands in for MapboxView: the same markers with no tiles. Drag to pan and scroll to zoom. */
export default function MapView({ camera, markers, insets, onCameraChange, onPress }) {
  const theme = useTheme();
  const [movement, setMovement] = useState(null);
  const drag = useRef(null);
  const view = movement?.from === camera ? movement.to : camera;
  const { center, zoom } = view;
  const centerPixel = projectPoint(center, zoom);
  const originY = insets ? (insets.top - insets.bottom) / 2 : 0;

  function moveView(to) {
    setMovement({ from: camera, to });
    onCameraChange?.(to);
  }

  function handlePointerMove({ buttons, clientX, clientY }) {
    if (buttons === 0 || !drag.current) return;
    const offset = { x: drag.current.clientX - clientX, y: drag.current.clientY - clientY };
    if (Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
    drag.current.hasMoved = true;
    moveView({ center: offsetPoint(drag.current.center, offset, zoom), zoom });
  }

  function handleWheel({ deltaY }) {
    const nextZoom = Math.max(zoom - deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, ZOOM_LEVELS.country);
    moveView({ center, zoom: Math.min(nextZoom, ZOOM_LEVELS.building) });
  }

  function handleClick({ currentTarget, clientX, clientY }) {
    if (drag.current?.hasMoved) return;
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    const offset = { x: clientX - x - width / 2, y: clientY - y - height / 2 - originY };
    onPress?.(offsetPoint(center, offset, zoom));
  }

  function getMarkerStyle({ point, isPressable }) {
    const { x, y } = projectPoint(point, zoom);
    return {
      position: "absolute",
      left: `calc(50% + ${x - centerPixel.x}px)`,
      top: `calc(50% + ${y - centerPixel.y + originY}px)`,
      width: "max-content",
      transform: "translate(-50%, -50%)",
      zIndex: isPressable ? 1 : 0,
    };
  }

  return (
    <div
      data-testid="map"
      style={{
        position: "absolute",
        inset: 0,
        zIndex: 0,
        overflow: "clip",
        touchAction: "none",
        userSelect: "none",
        ...getSurfaceStyle(view, originY, theme),
      }}
      onPointerDown={({ clientX, clientY }) => (drag.current = { clientX, clientY, center })}
      onPointerMove={handlePointerMove}
      onWheel={handleWheel}
      onClick={handleClick}
    >
      {markers.map((marker) => (
        <div key={marker.id} style={getMarkerStyle(marker)}>
          {marker.element}
        </div>
      ))}
    </div>
  );
}
