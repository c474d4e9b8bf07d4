import { Camera, MapView, MarkerView } from "@rnmapbox/maps";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useMapboxStyle } from "@/services/device/useMapboxStyle";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";
import { toCoordinates, toPoint } from "@/utils/geography";

/**
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {import("@/utils/geography").Point} point Where the centre of `element` is drawn.
 * @property {React.ReactElement} element
 * @property {boolean} [isPressable] Draws it above the other markers, which ignore touches.
 */

const CAMERA_ANIMATION_MS = 450;
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;
const NO_INSETS = { top: 0, bottom: 0 };

function createCameraStop({ center, zoom }, { top, bottom }) {
  return {
    centerCoordinate: toCoordinates(center),
    zoomLevel: zoom,
    padding: { paddingTop: top, paddingBottom: bottom, paddingLeft: 0, paddingRight: 0 },
  };
}

/**
 * A flat, north-up map that fills its parent.
 *
 * @param {object} props
 * @param {import("@/utils/geography").Camera} props.camera Each new object moves the map.
 * @param {MapMarker[]} props.markers
 * @param {{ top: number, bottom: number }} [props.insets] The edges that other views cover.
 * @param {(camera: import("@/utils/geography").Camera) => void} [props.onCameraChange] Called on
 *   every frame of a movement.
 * @param {(point: import("@/utils/geography").Point) => void} [props.onPress]
 */
export default function MapboxView({
  camera,
  markers,
  insets = NO_INSETS,
  onCameraChange,
  onPress,
}) {
  const styleProps = useMapboxStyle();
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const cameraRef = useRef(null);
  const ornamentBottom = insets.bottom + ORNAMENT_MARGIN;

  // Camera's own props ignore an equal value, so they cannot return to a point after a pan.
  const moveCamera = useEffectEvent((target) => {
    const stop = createCameraStop(target, insets);
    cameraRef.current?.setCamera({ ...stop, animationMode: "easeTo", animationDuration });
  });
  useEffect(() => moveCamera(camera), [camera]);

  const handleCameraChanged = useCallback(
    ({ properties: { center, zoom } }) => onCameraChange?.({ center: toPoint(center), zoom }),
    [onCameraChange],
  );

  return (
    <MapView
      {...styleProps}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onCameraChanged={handleCameraChanged}
      onPress={(feature) => onPress?.(toPoint(feature.geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={createCameraStop(camera, insets)}
        minZoomLevel={ZOOM_LEVELS.country}
        maxZoomLevel={ZOOM_LEVELS.building}
      />
      {markers.map(({ id, point, element, isPressable = false }) => (
        <MarkerView
          key={id}
          coordinate={toCoordinates(point)}
          allowOverlap
          isSelected={isPressable}
          pointerEvents={isPressable ? "auto" : "none"}
        >
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
