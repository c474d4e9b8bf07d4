import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AbuseReportSheet from "@/app/safety/AbuseReportSheet";
import BlockUserDialog from "@/app/safety/BlockUserDialog";
import { useDisclosure } from "@/hooks/useDisclosure";
import { selectUserId } from "@/store/sessionSlice";
import { isDeletedUser } from "@/utils/userFormatters";

/** @typedef {{ type: "review" | "job" | "user" | "message", id: string }} ReportTarget */

/**
 * Provides the Report and Block items of a menu, and the `overlays` that they open.
 * `openReport(target)` is stable, and reports anything else, such as one row of a list.
 *
 * @param {object} [options]
 * @param {import("@/utils/userFormatters").UserSummary} [options.user] The other party. Without
 *   one, or if it is deleted or the signed-in user, `menuItems` is empty.
 * @param {ReportTarget} [options.target] What the Report item refers to. Defaults to `user`.
 * @param {() => void} [options.onBlocked]
 */
export function useSafetyActions({ user, target, onBlocked } = {}) {
  const { t } = useTranslation();
  const currentUserId = useSelector(selectUserId);
  const [reportTarget, setReportTarget] = useState(null);
  const blockDialog = useDisclosure();

  function getMenuItems() {
    if (isDeletedUser(user) || user.id === currentUserId) return [];

    const menuTarget = target ?? { type: "user", id: user.id };
    const reportItem = {
      label: t(`safety.report.titles.${menuTarget.type}`),
      icon: "flag-outline",
      onPress: () => setReportTarget(menuTarget),
    };
    const blockItem = {
      label: t("safety.block.menuItem"),
      icon: "ban-outline",
      isDestructive: true,
      onPress: blockDialog.open,
    };
    return user.isBlocked ? [reportItem] : [reportItem, blockItem];
  }

  const overlays = (
    <>
      {reportTarget ? (
        <AbuseReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
      ) : null}
      {blockDialog.isVisible && user ? (
        <BlockUserDialog user={user} onBlocked={onBlocked} onClose={blockDialog.close} />
      ) : null}
    </>
  );

  return { menuItems: getMenuItems(), openReport: setReportTarget, overlays };
}
