import { View } from "react-native";

import AppText from "@/components/common/AppText";
import TextLink from "@/components/common/TextLink";

export default function SectionHeader({ title, caption, actionLabel, onAction, className = "" }) {
  return (
    <View className={`flex-row flex-wrap items-center justify-between gap-x-3 ${className}`}>
      <AppText variant="heading" role="heading" aria-level={2} className="shrink">
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" className="shrink">
          {caption}
        </AppText>
      ) : null}
      {onAction ? (
        <TextLink role="button" label={actionLabel} onPress={onAction} className="-my-2.5" />
      ) : null}
    </View>
  );
}
