import ListRow from "@/components/common/ListRow";
import Spinner from "@/components/common/Spinner";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useShareAttachmentMutation } from "@/store/attachmentsApi";

function getAttachmentIcon({ kind, contentType }) {
  if (kind === "certificate") return "ribbon-outline";
  return contentType.startsWith("image/") ? "image-outline" : "document-attach-outline";
}

/** Pressing the row downloads `attachment` and opens the share sheet. `detail` follows its size. */
export default function AttachmentRow({ attachment, detail, action }) {
  const { formatFileSize } = useFormatters();
  const [shareAttachment] = useShareAttachmentMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const size = formatFileSize(attachment.sizeBytes);

  return (
    <ListRow
      icon={getAttachmentIcon(attachment)}
      title={attachment.fileName}
      subtitle={detail ? `${size} · ${detail}` : size}
      trailing={isRunning ? <Spinner /> : null}
      action={action}
      onPress={() => runMutation(() => shareAttachment(attachment))}
    />
  );
}
