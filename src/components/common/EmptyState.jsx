import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import PillButton from "@/components/common/PillButton";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

export default function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  className = "",
  children,
}) {
  const isShortWindow = useIsShortWindow();

  return (
    <View
      className={`items-center gap-4 px-4 pb-8 ${isShortWindow ? "pt-5" : "pt-16"} ${className}`}
    >
      {isShortWindow ? null : (
        <View className="h-24 w-24 items-center justify-center rounded-full border border-outline bg-surface">
          <Icon name={icon} size={42} color="foregroundMuted" />
        </View>
      )}
      <View className="max-w-full gap-2">
        <AppText variant="title" role="heading" className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText color="foregroundMuted" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {onAction ? (
        <PillButton label={actionLabel} onPress={onAction} className="min-w-40 px-6" />
      ) : null}
      {children}
    </View>
  );
}
