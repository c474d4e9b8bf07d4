import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import IconTile from "@/components/common/IconTile";
import { useFormatters } from "@/hooks/useFormatters";

const APPEARANCES = {
  edit: { icon: "create-outline" },
  apply: { icon: "person-add-outline" },
  withdraw: { icon: "arrow-undo-outline" },
  assign: { icon: "person-add", tone: "info" },
  cancel: { icon: "close-circle", tone: "accent" },
  acknowledge: { icon: "hand-right", tone: "success" },
  "check-in": { icon: "location", tone: "success" },
  unassign: { icon: "person-remove", tone: "accent" },
  "mark-done": { icon: "flag", tone: "warning" },
  "reject-completion": { icon: "alert-circle", tone: "accent" },
  "confirm-done": { icon: "checkmark-circle", tone: "success" },
  rate: { icon: "star", tone: "warning" },
};

/** One entry of the history timeline. A line joins it to the next entry unless `isLast`. */
function JobEventRow({ event: { action, actor, reason, note, createdAt }, isLast }) {
  const { t } = useTranslation();
  const { formatDateTime, formatUserName } = useFormatters();
  const actorName = actor ? formatUserName(actor) : t("handover.history.automatic");

  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <IconTile {...APPEARANCES[action]} />
        {isLast ? null : <View className="my-1 w-0.5 flex-1 rounded-full bg-outline" />}
      </View>
      <View className="flex-1 pb-7">
        <AppText weight="medium">{t(`handover.history.actions.${action}`)}</AppText>
        <AppText variant="caption">{`${actorName} · ${formatDateTime(createdAt)}`}</AppText>
        {reason || note ? (
          <View className="mt-2 gap-0.5 rounded-field bg-surface-muted px-3 py-2.5">
            {reason ? (
              <AppText variant="label">{t(`handover.unassign.reasons.${reason}`)}</AppText>
            ) : null}
            {note ? <AppText>{note}</AppText> : null}
          </View>
        ) : null}
      </View>
    </View>
  );
}

export default memo(JobEventRow);
