import { useState } from "react";
import { useDispatch } from "react-redux";

import OptionRow from "@/components/common/OptionRow";
import SwitchRow from "@/components/common/SwitchRow";
import { useServices } from "@/contexts/ServicesContext";
import { refreshLocationPermission } from "@/store/locationPermissionSlice";

import { FAKE_POSITIONS } from "../fakes/fakeLocation";
import PanelSection from "./PanelSection";

const POSITION_OPTIONS = [
  { label: "At Ankara Adliyesi", position: FAKE_POSITIONS.atAnkaraCourthouse },
  {
    label: "2 km from Ankara Adliyesi",
    position: FAKE_POSITIONS.twoKilometersFromAnkaraCourthouse,
  },
  { label: "At İstanbul Adalet Sarayı", position: FAKE_POSITIONS.atIstanbulCourthouse },
  { label: "No signal", position: null },
];

/** Sets the preview's location permission and position. On a phone, the system owns both. */
export default function LocationSection() {
  const dispatch = useDispatch();
  const { location } = useServices();
  const [settings, setSettings] = useState(location.getSettings);

  if (!settings) return null;

  function changeSettings(changes) {
    location.changeSettings(changes);
    setSettings(location.getSettings());
    dispatch(refreshLocationPermission());
  }

  return (
    <PanelSection title="Location">
      <SwitchRow
        title="Location permission"
        value={settings.isGranted}
        onChange={(isGranted) => changeSettings({ isGranted })}
      />
      {POSITION_OPTIONS.map(({ label, position }) => (
        <OptionRow
          key={label}
          label={label}
          isSelected={position?.lat === settings.position?.lat}
          onPress={() => changeSettings({ position })}
        />
      ))}
    </PanelSection>
  );
}
