import { useEffect } from "react";

import { usePagedItems } from "@/hooks/usePagedItems";
import { useListAttachmentsInfiniteQuery } from "@/store/attachmentsApi";
import { canReadPrivateData } from "@/utils/assignments";

/** Loads every page of the attachments of `job`. `attachments` is empty until the first arrives. */
export function useAttachments(job) {
  const query = useListAttachmentsInfiniteQuery(job.id, { skip: !canReadPrivateData(job) });
  const attachments = usePagedItems(query) ?? [];
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  // One assignment fits a page, but the owner's list starts with the files of earlier ones.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return { query, attachments };
}

/** Returns the attachments of `kind` that belong to the active assignment of `job`. */
export function useSharedAttachments(job, kind) {
  const { attachments } = useAttachments(job);
  return attachments.filter((attachment) => attachment.isShared && attachment.kind === kind);
}
