import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import AgendaView from "@/app/calendar/AgendaView";
import MonthView from "@/app/calendar/MonthView";
import CalendarViewSwitch from "@/components/calendar/CalendarViewSwitch";
import AppBar from "@/components/common/AppBar";
import Screen from "@/components/common/Screen";
import { useTodayKey } from "@/contexts/CurrentTimeContext";

const VIEWS = { month: MonthView, agenda: AgendaView };

export default function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const [viewName, setViewName] = useState("month");
  const SelectedView = VIEWS[viewName];

  const handleItemPress = useCallback(
    (jobId) => navigation.navigate("CalendarItem", { jobId }),
    [navigation],
  );

  return (
    <Screen>
      <AppBar
        variant="large"
        title={t("calendar.title")}
        actions={<CalendarViewSwitch viewName={viewName} onChange={setViewName} />}
      />
      {/* The key returns an app that stayed open overnight to the new day. */}
      <SelectedView
        key={todayKey}
        onItemPress={handleItemPress}
        onBrowseJobs={() => navigation.navigate("Jobs", { segment: "open" })}
      />
    </Screen>
  );
}
