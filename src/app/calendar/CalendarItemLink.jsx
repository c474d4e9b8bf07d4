import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";

/** The Job Detail row that opens the calendar item of `jobId`. */
export default function CalendarItemLink({ jobId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="alarm-outline"
      title={t("calendar.link.title")}
      subtitle={t("calendar.link.subtitle")}
      onPress={() => navigation.navigate("CalendarItem", { jobId }, { pop: true })}
    />
  );
}
