import { useTranslation } from "react-i18next";

import AdBanner from "@/components/memberships/AdBanner";

/** The `AdSlot` of a build without an ad network. An `AdSlot` draws one banner and has no props. */
export default function PlaceholderAdSlot() {
  const { t } = useTranslation();
  return (
    <AdBanner
      icon="megaphone"
      tone="warning"
      title={t("memberships.ads.placeholderTitle")}
      message={t("memberships.ads.placeholderMessage")}
    />
  );
}
