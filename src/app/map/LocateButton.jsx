import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import IconButton from "@/components/common/IconButton";
import { openLocationSettings } from "@/store/locationPermissionSlice";
import { showInfoToast } from "@/utils/toasts";

/** Calls `onLocate(position)`. Without a position it retries, or explains the denied permission. */
export default function LocateButton({ userLocation: { status, position, retry }, onLocate }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function handlePress() {
    if (status === "denied") {
      showInfoToast(t("map.location.denied"), { onPress: () => dispatch(openLocationSettings()) });
    } else if (position) {
      onLocate(position);
    } else {
      retry();
    }
  }

  return (
    <IconButton
      variant="floating"
      icon="locate"
      label={t("map.location.locate")}
      isLoading={status === "locating"}
      onPress={handlePress}
    />
  );
}
