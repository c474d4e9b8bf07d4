import { useWindowDimensions, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import PillButton from "@/components/common/PillButton";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

/** From this window height on, the icon also fits above large text. */
const TALL_WINDOW_HEIGHT = 780;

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
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;

  return (
    <View
      className={`items-center gap-4 pb-8 ${isShortWindow ? "px-4 pt-5" : "px-8 pt-16"} ${className}`}
    >
      {isShortWindow && !isTallWindow ? null : (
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
