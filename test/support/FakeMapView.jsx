import { View } from "react-native";

/** Renders the markers of a map. Tests read its other props and fire its events by test id. */
export default function FakeMapView({ markers, ...mapProps }) {
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ id, element }) => (
        <View key={id}>{element}</View>
      ))}
    </View>
  );
}
