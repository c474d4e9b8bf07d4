import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ActionFooter from "@/components/common/ActionFooter";
import ListRow from "@/components/common/ListRow";
import PillButton from "@/components/common/PillButton";
import { VENUE_KIND_ICONS } from "@/styles/mapAppearance";
import { formatPoint } from "@/utils/geography";

function describeSelection({ venue, point }, t) {
  if (venue) {
    const { kind, name } = venue;
    return { icon: VENUE_KIND_ICONS[kind], title: name, subtitle: t(`map.kinds.${kind}`) };
  }
  if (point) {
    return { icon: "location", title: t("map.picker.point"), subtitle: formatPoint(point) };
  }
  return {
    icon: "location-outline",
    title: t("map.picker.prompt"),
    subtitle: t("map.picker.hint"),
  };
}

/** Shows the picked `venue` or `point` and confirms it. With neither, it says how to pick. */
export default function PickerFooter({ venue, point, onConfirm }) {
  const { t } = useTranslation();

  return (
    <ActionFooter>
      <View aria-live="polite">
        <ListRow {...describeSelection({ venue, point }, t)} className="-mt-3" />
        <PillButton
          label={t(point ? "map.picker.usePoint" : "map.picker.useVenue")}
          disabled={!venue && !point}
          onPress={onConfirm}
        />
      </View>
    </ActionFooter>
  );
}
