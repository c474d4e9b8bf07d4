import { ScrollView, View } from "react-native";

/** Chips in a horizontal scroller with the screen gutter, or wrapped without it. */
export default function ChipRow({ isWrapping = false, className = "", children, ...viewProps }) {
  if (isWrapping) {
    return (
      <View className={`flex-row flex-wrap gap-x-2 ${className}`} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <View className={className} {...viewProps}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
