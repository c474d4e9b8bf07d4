import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useIsScreenVisible } from "@/app/map/useIsScreenVisible";
import { useServices } from "@/contexts/ServicesContext";
import {
  refreshLocationPermission,
  requestLocationPermission,
  selectLocationPermission,
} from "@/store/locationPermissionSlice";
import { getDistanceMeters } from "@/utils/geography";

const RELOCATION_DISTANCE_METERS = 500;

/** Prompts the first time that `isVisible` is true, and rereads the permission each later time. */
function useLocationPermission(isVisible) {
  const dispatch = useDispatch();
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isVisible) return;
    dispatch(hasPrompted.current ? refreshLocationPermission() : requestLocationPermission());
    hasPrompted.current = true;
  }, [dispatch, isVisible]);

  return useSelector(selectLocationPermission);
}

/**
 * Follows the user's position while the screen is visible. The position stays in component state,
 * so it is never persisted. `onRelocate(position)` is called for the first position, and when the
 * user returns to the screen from somewhere else.
 *
 * @returns {{ status: "locating" | "located" | "failed" | "denied", position?: object, retry: Function }}
 */
export function useUserLocation({ onRelocate }) {
  const { location } = useServices();
  const isVisible = useIsScreenVisible();
  const permission = useLocationPermission(isVisible);
  const [state, setState] = useState({ status: "locating" });
  const [attemptCount, setAttemptCount] = useState(0);

  const reportFirstPosition = useEffectEvent((position) => {
    const distanceMeters = state.position ? getDistanceMeters(state.position, position) : Infinity;
    if (distanceMeters > RELOCATION_DISTANCE_METERS) onRelocate(position);
  });

  useEffect(() => {
    if (!isVisible || permission !== "granted") return undefined;

    let isFirstPosition = true;
    function handlePosition(position) {
      setState({ status: "located", position });
      if (isFirstPosition) reportFirstPosition(position);
      isFirstPosition = false;
    }
    function handleFailure() {
      setState((current) => (current.position ? current : { status: "failed" }));
    }

    location.getCurrentPosition().then(handlePosition, handleFailure);
    const stopWatching = location.watchPosition(handlePosition);
    return () => {
      stopWatching();
    };
  }, [attemptCount, isVisible, location, permission]);

  const retry = useCallback(() => {
    setState({ status: "locating" });
    setAttemptCount((count) => count + 1);
  }, []);

  return permission === "denied" ? { status: "denied", retry } : { ...state, retry };
}
