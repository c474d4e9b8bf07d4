import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const VISIBILITY_TIME_MS = { success: 3000, info: 5000, error: 6000 };

function showToast(type, message, { description, onPress } = {}) {
  Toast.show({
    type,
    text1: message,
    text2: description,
    visibilityTime: VISIBILITY_TIME_MS[type],
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast("success", message);
}

export function showErrorToast(message) {
  showToast("error", message);
}

/**
 * @param {string} message
 * @param {{ description?: string, onPress?: () => void }} [options]
 */
export function showInfoToast(message, options) {
  showToast("info", message, options);
}
