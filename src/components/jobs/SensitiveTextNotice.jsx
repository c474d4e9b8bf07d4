import { useTranslation } from "react-i18next";

import NoticeBanner from "@/components/common/NoticeBanner";
import { findSensitiveText } from "@/utils/sensitiveText";

/** Warns when public `text` appears to contain private data. It never blocks the form. */
export default function SensitiveTextNotice({ text }) {
  const { t } = useTranslation();
  const kinds = findSensitiveText(text).map((kind) => t(`handover.sensitiveText.kinds.${kind}`));

  if (kinds.length === 0) return null;
  return (
    <NoticeBanner
      tone="accent"
      icon="eye"
      message={t("handover.sensitiveText.message", { kinds: kinds.join(", ") })}
    />
  );
}
