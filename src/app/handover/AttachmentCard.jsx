import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import AttachmentRow from "@/app/handover/AttachmentRow";
import DeleteAttachmentButton from "@/app/handover/DeleteAttachmentButton";
import Card from "@/components/common/Card";
import UploadRow from "@/components/handover/UploadRow";
import { useFormatters } from "@/hooks/useFormatters";
import { selectUserId } from "@/store/sessionSlice";
import { uploadRemoved, uploadRetried } from "@/store/uploadsSlice";

const DeletableAttachmentRow = memo(function DeletableAttachmentRow({ attachment }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOwnUpload = useSelector(selectUserId) === attachment.uploaderId;
  const uploader = t(isOwnUpload ? "handover.files.byYou" : "handover.files.byColleague");

  return (
    <AttachmentRow
      attachment={attachment}
      detail={`${uploader} · ${formatTimestamp(attachment.createdAt)}`}
      action={attachment.canDelete ? <DeleteAttachmentButton attachment={attachment} /> : null}
    />
  );
});

/** Stored `attachments` followed by unfinished `uploads`. Renders nothing if both are empty. */
export default function AttachmentCard({ attachments, uploads = [], className }) {
  const dispatch = useDispatch();

  if (attachments.length === 0 && uploads.length === 0) return null;
  return (
    <Card variant="list" className={className}>
      {attachments.map((attachment) => (
        <DeletableAttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => dispatch(uploadRetried(upload.id))}
          onRemove={() => dispatch(uploadRemoved(upload.id))}
        />
      ))}
    </Card>
  );
}
