import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import SearchField from "@/components/common/SearchField";

/** The title of the venue list beside its search field, which takes the remaining props. */
export default function VenueSearchHeader({ title, ...searchProps }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2 px-4 pb-3">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <SearchField placeholder={t("map.list.search")} className="grow basis-40" {...searchProps} />
    </View>
  );
}
