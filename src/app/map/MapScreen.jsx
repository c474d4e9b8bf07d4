import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ActivePresenceBanner from "@/app/map/ActivePresenceBanner";
import LocateButton from "@/app/map/LocateButton";
import MapPanelHeader from "@/app/map/MapPanelHeader";
import MapPanelList from "@/app/map/MapPanelList";
import { useMapScreen } from "@/app/map/useMapScreen";
import VenueMap from "@/app/map/VenueMap";
import AppBar from "@/components/common/AppBar";
import Screen from "@/components/common/Screen";
import KindFilter from "@/components/map/KindFilter";
import MapLayout from "@/components/map/MapLayout";
import PositionDot from "@/components/map/PositionDot";
import { useTheme } from "@/contexts/ThemeContext";

/** The light map runs under the status bar, whose text is otherwise white. */
function MapStatusBar() {
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();

  return isFocused && colorScheme === "light" ? <StatusBar style="dark" /> : null;
}

/** The Map tab. A build without a Mapbox token shows the same controls and lists with no map. */
export default function MapScreen({ navigation }) {
  const { t } = useTranslation();
  const state = useMapScreen();
  const { position } = state.userLocation;
  const controls = (
    <>
      <KindFilter value={state.kind} onChange={state.setKind} />
      <ActivePresenceBanner onPress={(venueId) => navigation.setParams({ venueId })} />
    </>
  );

  if (!state.hasMap) {
    return (
      <Screen variant="surface">
        <AppBar variant="large" title={t("map.title")} />
        <View className="gap-1 py-3">{controls}</View>
        <MapPanelHeader state={state} />
        <MapPanelList state={state} />
      </Screen>
    );
  }

  return (
    <MapLayout
      renderMap={(insets) => (
        <VenueMap
          mapCamera={state.mapCamera}
          insets={insets}
          kind={state.kind}
          selectedVenue={state.venue}
          marker={position && { id: "position", point: position, element: <PositionDot /> }}
          onSelect={state.selectVenue}
        />
      )}
      controls={controls}
      mapButton={<LocateButton userLocation={state.userLocation} onLocate={state.showPoint} />}
      size={state.sheetSize}
      onSizeChange={state.resizeSheet}
      header={<MapPanelHeader state={state} />}
    >
      <MapStatusBar />
      <MapPanelList state={state} />
    </MapLayout>
  );
}
