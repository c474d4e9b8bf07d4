import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useIsScreenVisible } from "@/app/map/useIsScreenVisible";
import { useServices } from "@/contexts/ServicesContext";
import {
  refreshLocationPermission,
  requestLocationPermission,
  selectLocationPermission,
} from "@/store/locationPermissionSlice";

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
 * so it is never persisted.
 *
 * @returns {{ status: "locating" | "located" | "failed" | "denied", position?: object, firstPosition?: object, retry: Function }}
 */
export function useUserLocation() {
  const { location } = useServices();
  const isVisible = useIsScreenVisible();
  const permission = useLocationPermission(isVisible);
  const [state, setState] = useState({ status: "locating" });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isVisible || permission !== "granted") return undefined;

    function handlePosition(position) {
      setState(({ firstPosition = position }) => ({ status: "located", position, firstPosition }));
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
