import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useShareJob } from "@/app/jobs/useShareJob";
import { useSafetyActions } from "@/app/safety/useSafetyActions";
import IconButton from "@/components/common/IconButton";
import MenuSheet from "@/components/common/MenuSheet";
import { useDisclosure } from "@/hooks/useDisclosure";
import { hasActiveAssignment } from "@/utils/jobStatus";

/** The owner reports or blocks the assignee; anyone else reports the job or blocks its owner. */
function getSafetyOptions(job, navigation) {
  if (job.role === "owner") {
    return { user: hasActiveAssignment(job) ? job.assignment.assignee : undefined };
  }
  return { user: job.owner, target: { type: "job", id: job.id }, onBlocked: navigation.goBack };
}

/** The share button and the overflow menu of Job Detail. */
export default function JobBarActions({ job, postAgainAction, handoverItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareJob = useShareJob();
  const menu = useDisclosure();
  const safety = useSafetyActions(getSafetyOptions(job, navigation));
  const ownerItems = job.role === "owner" ? [{ ...postAgainAction, icon: "repeat" }] : [];
  const menuItems = [...ownerItems, ...handoverItems, ...safety.menuItems];

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t("common.actions.share")}
        onPress={() => shareJob(job)}
      />
      {menuItems.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t("common.actions.more")}
          onPress={menu.open}
        />
      )}
      <MenuSheet
        isVisible={menu.isVisible}
        onClose={menu.close}
        title={job.title}
        items={menuItems}
      />
      {safety.overlays}
    </>
  );
}
