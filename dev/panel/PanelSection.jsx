import { View } from "react-native";

import SectionHeader from "@/components/common/SectionHeader";

export default function PanelSection({ title, children }) {
  return (
    <View className="gap-2 pb-2">
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
