import { setStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";
import { Share } from "react-native";

/** Requests that the operating system or another app carries out. */
export const systemActions = {
  copyText: (text) => setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  dialNumber: (phoneNumber) => openURL(`tel:${phoneNumber}`),
  openAppSettings: () => openSettings(),
};
