import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AddFilesButton from "@/app/handover/AddFilesButton";
import AttachmentCard from "@/app/handover/AttachmentCard";
import HandoverScreenLoader from "@/app/handover/HandoverScreenLoader";
import { useAttachments } from "@/app/handover/useAttachments";
import ActionFooter from "@/components/common/ActionFooter";
import EmptyState from "@/components/common/EmptyState";
import QueryContent from "@/components/common/QueryContent";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SectionHeader from "@/components/common/SectionHeader";
import Skeleton from "@/components/common/Skeleton";
import SkeletonList from "@/components/common/SkeletonList";
import { selectJobUploads } from "@/store/uploadsSlice";
import { canReadPrivateData } from "@/utils/assignments";
import { describeUploads } from "@/utils/attachmentFiles";
import { hasActiveAssignment } from "@/utils/jobStatus";

function AttachmentSections({ attachments, uploads }) {
  const { t } = useTranslation();
  const sharedAttachments = attachments.filter(({ isShared }) => isShared);
  const earlierAttachments = attachments.filter(({ isShared }) => !isShared);

  if (attachments.length === 0 && uploads.length === 0) {
    return (
      <EmptyState
        icon="document-attach-outline"
        title={t("handover.files.emptyTitle")}
        message={t("handover.files.emptyMessage")}
      />
    );
  }
  return (
    <>
      {sharedAttachments.length > 0 ? (
        <SectionHeader
          title={t("handover.files.count", { count: sharedAttachments.length })}
          caption={t("handover.files.sharedCaption")}
        />
      ) : null}
      <AttachmentCard attachments={sharedAttachments} uploads={uploads} />
      {earlierAttachments.length > 0 ? (
        <SectionHeader
          title={t("handover.files.earlier")}
          caption={t("handover.files.earlierCaption")}
        />
      ) : null}
      <AttachmentCard attachments={earlierAttachments} />
    </>
  );
}

function Attachments({ job, appBar }) {
  const { t } = useTranslation();
  const { query, attachments } = useAttachments(job);
  const uploads = useSelector((state) => selectJobUploads(state, job.id));
  const canUpload = hasActiveAssignment(job) && query.currentData !== undefined;

  return (
    <Screen>
      {appBar}
      <ScrollContent onRefresh={query.refetch} hasBottomInset={!canUpload}>
        <QueryContent
          query={query}
          skeleton={
            <>
              <Skeleton className="my-1 h-3.5 w-16" />
              <SkeletonList variant="row" className="rounded-card bg-surface px-4 pb-4 pt-1" />
            </>
          }
        >
          {() => <AttachmentSections attachments={attachments} uploads={uploads} />}
        </QueryContent>
      </ScrollContent>
      {canUpload ? (
        <ActionFooter caption={describeUploads(uploads, t)}>
          <AddFilesButton jobId={job.id} kind="document" label={t("handover.files.add")} />
        </ActionFooter>
      ) : null}
    </Screen>
  );
}

export default function AttachmentsScreen({ route }) {
  const { t } = useTranslation();

  return (
    <HandoverScreenLoader
      jobId={route.params.jobId}
      title={t("handover.files.title")}
      isAvailable={canReadPrivateData}
    >
      {(screenProps) => <Attachments {...screenProps} />}
    </HandoverScreenLoader>
  );
}
