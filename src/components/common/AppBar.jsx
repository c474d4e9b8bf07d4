import { Children } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import NavigationBarSurface from "@/components/common/NavigationBarSurface";
import OfflineBar from "@/components/common/OfflineBar";

function NavigationButton({ onBack, onClose }) {
  const { t } = useTranslation();

  if (onBack)
    return <IconButton icon="chevron-back" label={t("common.actions.back")} onPress={onBack} />;
  if (onClose)
    return <IconButton icon="close" label={t("common.actions.close")} onPress={onClose} />;
  return null;
}

function LargeTitleRow({ title, titleContent, navigationButton, actions }) {
  return (
    <View className="min-h-[60px] flex-row flex-wrap content-center items-center gap-2 px-4 pb-3 pt-1">
      {navigationButton}
      {titleContent ? (
        <View className="flex-1">{titleContent}</View>
      ) : (
        <AppText variant="display" role="heading" className="grow">
          {title}
        </AppText>
      )}
      {actions}
    </View>
  );
}

function CompactTitleRow({ title, titleContent, navigationButton, actions, hasTwoActions }) {
  // Side slots of equal width keep a plain title centred.
  const sideClassName = `flex-row items-center ${hasTwoActions ? "min-w-[88px]" : "min-w-11"}`;

  return (
    <View className="min-h-[52px] flex-row items-center px-1.5">
      <View className={sideClassName}>{navigationButton}</View>
      <View className="flex-1 py-1.5">
        {titleContent}
        {!titleContent && title ? (
          <AppText variant="heading" role="heading" numberOfLines={2} className="text-center">
            {title}
          </AppText>
        ) : null}
      </View>
      <View className={`justify-end ${sideClassName}`}>{actions}</View>
    </View>
  );
}

/** The dark bar at the top of a screen. `children` is hero content under the title. */
export default function AppBar({
  variant = "compact",
  title,
  titleContent,
  onBack,
  onClose,
  actions,
  hasTwoActions = false,
  offlineMessage,
  children,
}) {
  const insets = useSafeAreaInsets();
  const TitleRow = variant === "large" ? LargeTitleRow : CompactTitleRow;
  const hasHeroContent = Children.toArray(children).length > 0;

  return (
    <View>
      <NavigationBarSurface>
        <View
          className={variant === "large" ? "min-h-3" : "min-h-1.5"}
          style={{ height: insets.top }}
        />
        <TitleRow
          title={title}
          titleContent={titleContent}
          navigationButton={<NavigationButton onBack={onBack} onClose={onClose} />}
          actions={actions}
          hasTwoActions={hasTwoActions}
        />
        {hasHeroContent ? <View className="gap-3 px-4 pb-3.5">{children}</View> : null}
      </NavigationBarSurface>
      <OfflineBar message={offlineMessage} />
    </View>
  );
}
