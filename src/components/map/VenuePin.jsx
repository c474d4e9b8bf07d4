import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { VENUE_KIND_ICONS } from "@/styles/mapAppearance";
import { shadows } from "@/styles/shadows";

const MAX_DISPLAYED_COUNT = 99;

const VARIANTS = {
  default: {
    className: "h-8 min-w-8 border-outline-strong bg-surface px-[7px]",
    color: "foreground",
    dotColor: "success",
    iconSize: 16,
    textVariant: "label",
  },
  selected: {
    className: "h-10 min-w-10 border-foreground bg-foreground px-[9px]",
    color: "onForeground",
    dotColor: "successOnForeground",
    iconSize: 20,
    textVariant: "heading",
  },
};

function VenuePin({ venue, isSelected, onPress }) {
  const { t } = useTranslation();
  const { kind, name, presenceCount: count } = venue;
  const { className, color, dotColor, iconSize, textVariant } =
    VARIANTS[isSelected ? "selected" : "default"];

  return (
    <Pressable
      role="button"
      aria-label={t(count > 0 ? "map.pins.occupiedVenue" : "map.pins.venue", { name, count })}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(venue)}
      className="min-h-11 min-w-11 items-center justify-center p-1 active:opacity-70"
    >
      <View
        className={`flex-row items-center justify-center gap-1 rounded-full border ${className}`}
        style={shadows.raised}
      >
        <Icon name={VENUE_KIND_ICONS[kind]} size={iconSize} color={color} />
        {count > 0 ? (
          <>
            <Icon name="ellipse" size={8} color={dotColor} />
            <AppText
              variant={textVariant}
              color={color}
              allowFontScaling={false}
              className="pr-0.5"
            >
              {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
            </AppText>
          </>
        ) : null}
      </View>
    </Pressable>
  );
}

export default memo(VenuePin);
