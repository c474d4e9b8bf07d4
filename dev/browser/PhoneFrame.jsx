import { StyleSheet, View } from "react-native";

import { palettes } from "@/styles/palette";

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", backgroundColor: palettes.dark.outline },
  phone: { flex: 1, width: "100%", maxWidth: 430, overflow: "hidden" },
});

// On a phone, a multiline input grows with its text.
const PAGE_CSS = "textarea { field-sizing: content }";

/** Limits the browser preview to the width of a phone. */
export default function PhoneFrame({ children }) {
  return (
    <View style={styles.page}>
      <style>{PAGE_CSS}</style>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}
