import { useTranslation } from "react-i18next";

import { useSafetyActions } from "@/app/safety/useSafetyActions";
import MenuSheet from "@/components/common/MenuSheet";
import { useSystemActions } from "@/hooks/useSystemActions";

/** The actions on `message`. The sheet is closed while `message` is null. */
export default function MessageMenu({ message, onClose }) {
  const { t } = useTranslation();
  const { copyText } = useSystemActions();
  const safety = useSafetyActions();

  const copyItem = {
    label: t("messages.thread.copy"),
    icon: "copy-outline",
    onPress: () => copyText(message.text, t("messages.thread.copied")),
  };
  const reportItem = {
    label: t("safety.report.titles.message"),
    icon: "flag-outline",
    onPress: () => safety.openReport({ type: "message", id: message.id }),
  };

  return (
    <>
      <MenuSheet
        isVisible={message !== null}
        onClose={onClose}
        title={t("messages.thread.messageActions")}
        items={message?.status === "received" ? [copyItem, reportItem] : [copyItem]}
      />
      {safety.overlays}
    </>
  );
}
