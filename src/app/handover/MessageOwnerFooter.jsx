import { useTranslation } from "react-i18next";

import ActionFooter from "@/components/common/ActionFooter";
import PillButton from "@/components/common/PillButton";
import { useOpenThread } from "@/hooks/useOpenThread";

/** Lets the assignee ask the owner of `job` for a record that is missing. */
export default function MessageOwnerFooter({ job }) {
  const { t } = useTranslation();
  const { openThread, isOpening } = useOpenThread();

  return (
    <ActionFooter>
      <PillButton
        label={t("handover.contact.messageOwner")}
        isLoading={isOpening}
        onPress={() => openThread({ userId: job.ownerId, jobId: job.id })}
      />
    </ActionFooter>
  );
}
