import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";

export default function OpenStreetMapCredit() {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" className="pt-3 text-center">
      {t("map.credit")}
    </AppText>
  );
}
