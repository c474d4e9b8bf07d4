import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";

/** @param {{ status: "missing" | "attached" | "filed", onPress?: () => void }} props */
export default function CertificateStatusRow({ status, onPress }) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="ribbon-outline"
      tone={status === "missing" ? "neutral" : "success"}
      title={t("handover.certificate.title")}
      subtitle={t(`handover.certificate.statuses.${status}`)}
      onPress={onPress}
    />
  );
}
