import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

/** Returns a function that opens VenuePicker. Its result comes back as a param of this route. */
export function useVenuePicker(onPick) {
  const navigation = useNavigation();
  const route = useRoute();
  const pickedLocation = route.params?.pickedLocation;
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (!pickedLocation) return;
    handlePick(pickedLocation);
    navigation.setParams({ pickedLocation: undefined });
  }, [navigation, pickedLocation]);

  return (params) => {
    Keyboard.dismiss();
    navigation.navigate("VenuePicker", { ...params, returnTo: route.name });
  };
}
