import { useTranslation } from "react-i18next";

import IconButton from "@/components/common/IconButton";
import SegmentedControl from "@/components/common/SegmentedControl";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";

const VIEW_ICONS = { month: "calendar-outline", agenda: "list" };

/** A narrow window has no room for both labels beside the title, so it gets a toggle button. */
export default function CalendarViewSwitch({ viewName, onChange }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();

  if (isNarrowWindow) {
    const otherViewName = viewName === "month" ? "agenda" : "month";
    return (
      <IconButton
        variant="filled"
        icon={VIEW_ICONS[otherViewName]}
        label={t(`calendar.views.show.${otherViewName}`)}
        onPress={() => onChange(otherViewName)}
      />
    );
  }
  return (
    <SegmentedControl
      variant="compact"
      label={t("calendar.views.label")}
      options={Object.keys(VIEW_ICONS).map((value) => ({
        value,
        label: t(`calendar.views.${value}`),
      }))}
      value={viewName}
      onChange={onChange}
    />
  );
}
